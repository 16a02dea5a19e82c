import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { PaymentMethodPicker } from '@/components/shop/PaymentMethodPicker';
import { AppText } from '@/components/ui/AppText';
import { useMethodSelection } from '@/hooks/shop/useMethodSelection';
import { useBillingGateway } from '@/hooks/useBillingGateway';
import { useToast } from '@/hooks/useToast';
import type { SubscriptionResponse } from '@/services/api/generated';
import { goBack } from '@/utils/navigation';

type Props = { subscription: SubscriptionResponse; header: ReactNode };

export function MethodChangeForm({ subscription, header }: Props) {
  const { t } = useTranslation();
  const gateway = useBillingGateway();
  const showToast = useToast();
  const selection = useMethodSelection({ preferredId: subscription.paymentMethodId });
  const { method } = selection;

  async function submitMethod(methodId: string) {
    if (methodId !== subscription.paymentMethodId) {
      await gateway.changeMethod(subscription.id, methodId);
      showToast(t('billing.method.changed'));
    }
    goBack();
  }

  const footer = (
    <WriteButton
      label={t('billing.method.confirm')}
      hint={t(method ? 'billing.method.fromNextPayment' : 'billing.method.chooseFirst')}
      isDisabled={!method}
      onPress={() => method && submitMethod(method.id)}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        <AppText color="textMuted">
          {t('billing.method.intro', { name: subscription.name })}
        </AppText>
        <PaymentMethodPicker selection={selection} />
      </ScrollBody>
    </Screen>
  );
}
