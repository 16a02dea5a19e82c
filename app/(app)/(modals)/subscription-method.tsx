import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MethodChangeForm } from '@/components/billing/MethodChangeForm';
import { SubscriptionScreen } from '@/components/billing/SubscriptionScreen';

export default function SubscriptionMethodRoute() {
  const { t } = useTranslation();
  const { subscriptionId } = useLocalSearchParams<{ subscriptionId: string }>();
  return (
    <SubscriptionScreen subscriptionId={subscriptionId} title={t('billing.method.title')}>
      {(subscription, header) => <MethodChangeForm subscription={subscription} header={header} />}
    </SubscriptionScreen>
  );
}
