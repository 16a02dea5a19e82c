import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SubscriptionDetail } from '@/components/billing/SubscriptionDetail';
import { SubscriptionScreen } from '@/components/billing/SubscriptionScreen';

export default function SubscriptionRoute() {
  const { t } = useTranslation();
  const { subscriptionId } = useLocalSearchParams<{ subscriptionId: string }>();
  return (
    <SubscriptionScreen subscriptionId={subscriptionId} title={t('billing.title')}>
      {(subscription, header) => <SubscriptionDetail subscription={subscription} header={header} />}
    </SubscriptionScreen>
  );
}
