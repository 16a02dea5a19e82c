import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentErrorNotice } from '@/components/checkout/PaymentErrorNotice';
import { WriteButton } from '@/components/form/WriteButton';
import { PaymentMethodPicker } from '@/components/shop/PaymentMethodPicker';
import { Sheet } from '@/components/ui/Sheet';
import { useMethodSelection } from '@/hooks/shop/useMethodSelection';
import { usePaymentRequest } from '@/hooks/shop/usePaymentRequest';
import { useBillingGateway } from '@/hooks/useBillingGateway';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import type { PurchaseResponse } from '@/services/api/generated';

/** Opens a sheet in which the client pays the amount owed on `purchase`. */
export function PayOwedButton({ purchase }: { purchase: PurchaseResponse }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const gateway = useBillingGateway();
  const showToast = useToast();
  const selection = useMethodSelection();
  const payment = usePaymentRequest();
  const [isOpen, setIsOpen] = useState(false);
  // The sheet gives way to the form for a new method, and returns with the focus.
  const isFocused = useIsFocused();
  const { method } = selection;

  function payAmountOwed(methodId: string) {
    return payment.submitPayment(async (idempotencyKey) => {
      const { status } = await gateway.payAmountOwed(purchase.id, methodId, { idempotencyKey });
      setIsOpen(false);
      if (status === 'paid') showToast(t('shop.purchase.paymentReceived'));
    });
  }

  return (
    <>
      <WriteButton
        label={t('shop.purchase.payNow')}
        hint={t(
          purchase.isOutcomeUnknown ? 'shop.errors.payment_pending' : 'shop.purchase.payNowHint',
        )}
        isDisabled={purchase.isOutcomeUnknown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('shop.checkout.payWith')}
        isOpen={isOpen && isFocused}
        onClose={() => setIsOpen(false)}
      >
        {!payment.isUnconfirmed && <PaymentMethodPicker selection={selection} />}
        <PaymentErrorNotice payment={payment} />
        <WriteButton
          icon="lock"
          label={t('shop.checkout.pay', { amount: formatMoney(purchase.amountCents) })}
          hint={method ? undefined : t('shop.errors.payment_method_required')}
          isDisabled={!method}
          isBusy={payment.isInProgress}
          onPress={() => method && payAmountOwed(method.id)}
        />
      </Sheet>
    </>
  );
}
