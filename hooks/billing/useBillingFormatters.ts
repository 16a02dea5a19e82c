import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import type { SubscriptionResponse } from '@/services/api/generated';

export function useBillingFormatters() {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatPrice, getToday } = useFormatters();

  /** Shows the year only when it is not the current one. */
  function formatDay(day: string) {
    return formatDate(day, day.slice(0, 4) === getToday().slice(0, 4) ? 'medium' : 'long');
  }

  return {
    formatDay,
    formatMoney,
    formatDayRange: (range: { firstDay: string; lastDay: string }) =>
      `${formatDay(range.firstDay)} – ${formatDay(range.lastDay)}`,
    formatRecurringPrice: ({ priceCents, billingPeriod }: SubscriptionResponse) =>
      priceCents === 0
        ? t('billing.price.free')
        : t(`billing.price.${billingPeriod}`, { price: formatPrice(priceCents) }),
  };
}
