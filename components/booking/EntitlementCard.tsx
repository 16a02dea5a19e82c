import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CreditMeter } from '@/components/ui/CreditMeter';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useEntitlementTexts } from '@/hooks/booking/useEntitlementTexts';
import type { EntitlementResponse } from '@/services/api/generated';

type Props = { entitlement: EntitlementResponse };

/** A balance that opens its Entitlement Detail. */
export function EntitlementCard({ entitlement }: Props) {
  return (
    <Card onPress={() => router.push(`/credits/${entitlement.id}`)}>
      <EntitlementBalance entitlement={entitlement} />
    </Card>
  );
}

export function EntitlementBalance({ entitlement }: Props) {
  const { t } = useTranslation();
  const { formatBalance, formatValidity } = useEntitlementTexts();
  const { creditsLeft: left, creditsUsed: used, creditsTotal: total } = entitlement;
  const { weeklyBookingCount: booked, weeklyBookingLimit: limit } = entitlement;
  const usage =
    total === null ? formatBalance(entitlement) : t('booking.credits.used', { used, total });
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <AppText variant="subheading" numberOfLines={3} className="flex-1">
          {entitlement.name}
        </AppText>
        <BalanceFigure entitlement={entitlement} />
      </View>
      {total ? <CreditMeter left={left ?? 0} total={total} /> : null}
      <AppText variant="caption" color="textMuted">
        {usage} · {formatValidity(entitlement, 'medium')}
      </AppText>
      {total !== null && limit !== null && (
        <AppText variant="caption" color="textMuted" className="-mt-1.5">
          {t('booking.credits.weekly', { booked, limit })}
        </AppText>
      )}
    </View>
  );
}

/** The credits left, or the state that keeps them from being used. */
function BalanceFigure({ entitlement: { unusableReason, creditsLeft } }: Props) {
  const { t } = useTranslation();
  switch (unusableReason) {
    case 'payment_overdue':
      return <StatusBadge tone="danger" label={t(`booking.credits.state.${unusableReason}`)} />;
    case 'subscription_paused':
    case 'entitlement_not_started':
      return <StatusBadge tone="info" label={t(`booking.credits.state.${unusableReason}`)} />;
    case 'subscription_ended':
    case 'entitlement_expired':
      return <StatusBadge tone="neutral" label={t(`booking.credits.state.${unusableReason}`)} />;
  }
  if (creditsLeft === null) return null;
  return (
    <AppText color="textMuted">
      <AppText variant="heading">{creditsLeft}</AppText>{' '}
      {t('booking.credits.leftUnit', { count: creditsLeft })}
    </AppText>
  );
}
