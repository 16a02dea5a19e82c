import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { CreditChangeResponse } from '@/services/api/generated';

export function CreditChangeRow({ change }: { change: CreditChangeResponse }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function describeChange({ kind, creditsDelta, validUntil }: CreditChangeResponse) {
    if (kind === 'purchase_refunded') {
      return { icon: 'corner-up-left', title: t('booking.credits.refunded') } as const;
    }
    if (kind === 'validity_extended' && validUntil) {
      const date = formatDate(validUntil);
      return { icon: 'calendar', title: t('booking.credits.extended', { date }) } as const;
    }
    if (creditsDelta === null) {
      return { icon: 'plus', title: t('booking.credits.unlimited') } as const;
    }
    const count = Math.abs(creditsDelta);
    return creditsDelta < 0
      ? ({ icon: 'minus', title: t('booking.credits.removed', { count }) } as const)
      : ({ icon: 'plus', title: t('booking.credits.added', { count }) } as const);
  }

  const subtitle = [formatDate(change.createdAt), change.reason].filter(Boolean).join(' · ');
  return <ListRow {...describeChange(change)} subtitle={subtitle} />;
}
