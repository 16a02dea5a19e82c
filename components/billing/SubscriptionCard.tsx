import { router } from 'expo-router';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { formatMethodLabel } from '@/hooks/shop/usePaymentTexts';
import type { SubscriptionResponse } from '@/services/api/generated';
import { hasEnded } from '@/utils/subscriptions';
import { SubscriptionHeading } from './SubscriptionHeading';
import { SubscriptionOutlook } from './SubscriptionOutlook';

export function SubscriptionCard({ subscription }: { subscription: SubscriptionResponse }) {
  const method = hasEnded(subscription) ? null : subscription.paymentMethod;
  return (
    <Card
      className="gap-2"
      onPress={() => router.push(`/subscriptions/${subscription.id}`)}
      footer={
        <>
          <SubscriptionOutlook subscription={subscription} />
          <Icon name="chevron-right" color="textMuted" />
        </>
      }
    >
      <SubscriptionHeading subscription={subscription} variant="subheading" />
      {method && (
        <View className="flex-row items-center gap-2">
          <Icon
            name={method.kind === 'card' ? 'credit-card' : 'repeat'}
            size={16}
            color="textMuted"
          />
          <AppText variant="caption" color="textMuted">
            {formatMethodLabel(method)}
          </AppText>
        </View>
      )}
    </Card>
  );
}
