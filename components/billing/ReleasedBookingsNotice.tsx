import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

export function ReleasedBookingsNotice({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return <Notice tone="warning" icon="calendar" message={t('billing.released', { count })} />;
}
