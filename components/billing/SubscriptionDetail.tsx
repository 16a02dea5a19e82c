import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useAccount } from '@/hooks/useAccount';
import type { SubscriptionDetailResponse } from '@/services/api/generated';
import { hasEnded } from '@/utils/subscriptions';
import { KeepButton } from './KeepButton';
import { PaymentTimeline } from './PaymentTimeline';
import { SubscriptionActions } from './SubscriptionActions';
import { SubscriptionHeading } from './SubscriptionHeading';
import { SubscriptionMethodRow } from './SubscriptionMethodRow';
import { SubscriptionNotice } from './SubscriptionNotice';
import { SubscriptionOutlook } from './SubscriptionOutlook';
import { SubscriptionTerms } from './SubscriptionTerms';

type Props = { subscription: SubscriptionDetailResponse; header: ReactNode };

export function SubscriptionDetail({ subscription, header }: Props) {
  const { t } = useTranslation();
  const isCoach = useAccount().user.role === 'coach';
  const { id, canPayNow, canKeep, currentEntitlementId, creditsLeft } = subscription;
  const isEnded = hasEnded(subscription);
  const method = isEnded ? null : subscription.paymentMethod;

  function renderFooter() {
    if (canPayNow) {
      const openPayment = () => router.push(`/pay-subscription?subscriptionId=${id}`);
      return <WriteButton label={t('billing.pay.action')} onPress={openPayment} />;
    }
    if (canKeep) return <KeepButton subscriptionId={id} isSecondary={false} />;
    if (isEnded && !isCoach) {
      return <Button label={t('billing.visitShop')} onPress={() => router.dismissTo('/shop')} />;
    }
    return null;
  }

  return (
    <Screen header={header} footer={renderFooter()}>
      <ScrollBody>
        <Card
          footer={
            <SubscriptionOutlook
              subscription={subscription}
              remainingPaymentCount={subscription.remainingPaymentCount}
            />
          }
        >
          <SubscriptionHeading subscription={subscription} variant="heading" />
        </Card>
        <SubscriptionNotice subscription={subscription} />
        {isCoach && (
          <RowGroup>
            <ListRow
              leading={<Avatar name={subscription.clientName} />}
              title={subscription.clientName}
              onPress={() => router.dismissTo(`/client/${subscription.clientId}`)}
            />
          </RowGroup>
        )}
        <SectionTitle title={t('billing.timeline.title')} />
        <PaymentTimeline subscription={subscription} />
        {(method || currentEntitlementId) && (
          <RowGroup>
            {method && <SubscriptionMethodRow subscription={subscription} method={method} />}
            {currentEntitlementId && (
              <ListRow
                icon="calendar"
                title={t('billing.usage.title')}
                subtitle={
                  creditsLeft !== null && t('billing.usage.creditsLeft', { count: creditsLeft })
                }
                onPress={() => router.push(`/credits/${currentEntitlementId}`)}
              />
            )}
          </RowGroup>
        )}
        <SubscriptionActions subscription={subscription} />
        {canPayNow && canKeep && <KeepButton subscriptionId={id} isSecondary />}
        <SectionTitle title={t('billing.terms.title')} />
        <SubscriptionTerms subscription={subscription} />
      </ScrollBody>
    </Screen>
  );
}
