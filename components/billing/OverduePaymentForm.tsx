import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { PaymentMethodPicker } from '@/components/shop/PaymentMethodPicker';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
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
  const { payWith, failureMessage } = useOverduePayment(subscription.id, goBack);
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
      {failureMessage ? <Notice tone="danger" message={failureMessage} /> : null}
      <WriteButton
        icon="lock"
        label={t('billing.pay.confirm', { amount })}
        hint={method ? methodHint : t('billing.method.chooseFirst')}
        isDisabled={!method}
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
            <>
              <AppText variant="label">{t('billing.pay.due')}</AppText>
              <AppText variant="heading">{amount}</AppText>
            </>
          }
        >
          <SubscriptionHeading subscription={subscription} variant="subheading" />
        </Card>
        {(isDebitPending || !subscription.canPayNow) && (
          <SubscriptionNotice subscription={subscription} />
        )}
        <SectionTitle title={t('shop.checkout.payWith')} />
        <PaymentMethodPicker selection={selection} />
      </ScrollBody>
    </Screen>
  );
}
