import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { MethodTile } from '@/components/shop/MethodTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatMethodLabel } from '@/hooks/shop/usePaymentTexts';
import type { SubscriptionDetailResponse, SubscriptionMethod } from '@/services/api/generated';

type Props = { subscription: SubscriptionDetailResponse; method: SubscriptionMethod };

export function SubscriptionMethodRow({ subscription, method }: Props) {
  const { t } = useTranslation();
  const usageKey = subscription.hasNextPayment ? 'fromNextPayment' : 'title';
  return (
    <ListRow
      leading={<MethodTile method={method} />}
      title={formatMethodLabel(method)}
      subtitle={t(`billing.method.${method.isChargeable ? usageKey : 'unusable'}`)}
      control={
        subscription.canChangeMethod && (
          <WriteButton
            variant="link"
            size="small"
            label={t('billing.method.change')}
            accessibilityLabel={t('billing.method.changeLabel')}
            onPress={() => router.push(`/subscription-method?subscriptionId=${subscription.id}`)}
          />
        )
      }
    />
  );
}
