import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useBillingFormatters } from '@/hooks/billing/useBillingFormatters';
import type { SubscriptionResponse } from '@/services/api/generated';
import { SubscriptionBadge } from './SubscriptionBadge';

type Props = { subscription: SubscriptionResponse; variant: 'heading' | 'subheading' };

/** The name, price and status. The badge moves below a long name. */
export function SubscriptionHeading({ subscription, variant }: Props) {
  const { formatRecurringPrice } = useBillingFormatters();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View className="max-w-full">
        <AppText variant={variant}>{subscription.name}</AppText>
        <AppText color="textMuted">{formatRecurringPrice(subscription)}</AppText>
      </View>
      <SubscriptionBadge subscription={subscription} />
    </View>
  );
}
