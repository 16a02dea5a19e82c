import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import type { ClosureResponse } from '@/services/api/generated';

export function ClosureNotices({ closures }: { closures: ClosureResponse[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return closures.map(({ id, firstDay, lastDay, reason }) => {
    const days = [...new Set([firstDay, lastDay])].map((day) => formatDate(day)).join(' – ');
    const headline = t('booking.schedule.closed', { days });
    return <Notice key={id} icon="moon" title={reason && headline} message={reason || headline} />;
  });
}
