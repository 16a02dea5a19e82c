import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OverduePaymentForm } from '@/components/billing/OverduePaymentForm';
import { SubscriptionScreen } from '@/components/billing/SubscriptionScreen';

export default function PaySubscriptionRoute() {
  const { t } = useTranslation();
  const { subscriptionId } = useLocalSearchParams<{ subscriptionId: string }>();
  return (
    <SubscriptionScreen subscriptionId={subscriptionId} title={t('billing.pay.action')}>
      {(subscription, header) => <OverduePaymentForm subscription={subscription} header={header} />}
    </SubscriptionScreen>
  );
}
