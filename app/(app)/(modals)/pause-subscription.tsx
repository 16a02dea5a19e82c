import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PauseForm } from '@/components/billing/PauseForm';
import { SubscriptionScreen } from '@/components/billing/SubscriptionScreen';

export default function PauseSubscriptionRoute() {
  const { t } = useTranslation();
  const { subscriptionId } = useLocalSearchParams<{ subscriptionId: string }>();
  return (
    <SubscriptionScreen subscriptionId={subscriptionId} title={t('billing.pause.action')}>
      {(subscription, header) => <PauseForm subscription={subscription} header={header} />}
    </SubscriptionScreen>
  );
}
