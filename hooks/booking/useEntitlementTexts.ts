import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import type { EntitlementResponse } from '@/services/api/generated';
import type { DateStyle } from '@/utils/formatters';

export function useEntitlementTexts() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  /** 7 credits left */
  function formatBalance(entitlement: EntitlementResponse) {
    const { creditsLeft, weeklyBookingLimit: limit, weeklyBookingCount: booked } = entitlement;
    if (entitlement.creditsTotal !== null)
      return t('booking.credits.left', { count: creditsLeft ?? 0 });
    return limit ? t('booking.credits.weekly', { booked, limit }) : t('booking.credits.unlimited');
  }

  /** A pack's expiry, or a subscription's period. */
  function formatValidity(entitlement: EntitlementResponse, style: DateStyle) {
    const date = formatDate(entitlement.validUntil, style);
    if (entitlement.subscriptionId) return `${formatDate(entitlement.validFrom, style)} – ${date}`;
    const isExpired = entitlement.unusableReason === 'entitlement_expired';
    return t(isExpired ? 'booking.credits.expired' : 'booking.credits.expires', { date });
  }

  return { formatBalance, formatValidity };
}
