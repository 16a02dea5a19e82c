import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentErrorNotice } from '@/components/checkout/PaymentErrorNotice';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { PaymentMethodPicker } from '@/components/shop/PaymentMethodPicker';
import { TotalLine } from '@/components/shop/TotalLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useBillingFormatters } from '@/hooks/billing/useBillingFormatters';
import { useOverduePayment } from '@/hooks/billing/useOverduePayment';
import { useMethodSelection } from '@/hooks/shop/useMethodSelection';
import type { SubscriptionDetailResponse } from '@/services/api/generated';
import { goBack } from '@/utils/navigation';
import { SubscriptionHeading } from './SubscriptionHeading';
import { SubscriptionNotice } from './SubscriptionNotice';

type Props = { subscription: SubscriptionDetailResponse; header: ReactNode };

export function OverduePaymentForm({ subscription, header }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useBillingFormatters();
  const selection = useMethodSelection({ preferredId: subscription.paymentMethodId });
  const { payment, payWith } = useOverduePayment(subscription.id, goBack);
  const { method } = selection;
  const amount = formatMoney(subscription.amountOwedCents);
  const methodHint = subscription.canChangeMethod ? t('billing.pay.keepsMethod') : undefined;

  if (subscription.amountOwedCents === 0) {
    const action = <Button label={t('common.actions.done')} onPress={goBack} />;
    return (
      <Screen header={header}>
        <ScrollBody>
          <EmptyState icon="check" title={t('billing.pay.nothingOwed')} action={action} />
        </ScrollBody>
      </Screen>
    );
  }

  const footer = subscription.canPayNow && (
    <>
      <PaymentErrorNotice payment={payment} />
      <WriteButton
        icon="lock"
        label={t('billing.pay.confirm', { amount })}
        hint={method ? methodHint : t('billing.method.chooseFirst')}
        isDisabled={!method}
        isBusy={payment.isInProgress}
        onPress={() => method && payWith(method.id)}
      />
    </>
  );
  const isDebitPending = subscription.timeline.some(({ status }) => status === 'pending');
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        <Card
          footer={
            <TotalLine label={t('billing.pay.due')} amountCents={subscription.amountOwedCents} />
          }
        >
          <SubscriptionHeading subscription={subscription} variant="subheading" />
        </Card>
        {(isDebitPending || !subscription.canPayNow) && (
          <SubscriptionNotice subscription={subscription} />
        )}
        {subscription.canPayNow && !payment.isUnconfirmed && (
          <>
            <SectionTitle title={t('shop.checkout.payWith')} />
            <PaymentMethodPicker selection={selection} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
