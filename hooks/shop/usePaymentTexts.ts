import { useTranslation } from 'react-i18next';
import type { PaymentKind, PaymentMethodResponse } from '@/services/api/generated';
import { translateErrorCode } from '@/translation/errorMessages';

type MethodIdentity = Pick<PaymentMethodResponse, 'label' | 'last4'>;

/** "Visa •••• 4242", or "FR76 •••• 0189" for a bank account. */
export function formatMethodLabel({ label, last4 }: MethodIdentity): string {
  return `${label} •••• ${last4}`;
}

export function usePaymentTexts() {
  const { t } = useTranslation();

  function describeMethodState(method: PaymentMethodResponse): string {
    if (method.isDisabled) return t('shop.methods.disabled');
    if (method.expMonth === null) return formatMethodLabel(method);
    const month = String(method.expMonth).padStart(2, '0');
    const expiry = `${month}/${String(method.expYear).slice(2)}`;
    return t(method.isExpired ? 'shop.methods.expired' : 'shop.methods.expires', { expiry });
  }

  return {
    getMethodTitle: (method: PaymentMethodResponse) =>
      method.kind === 'sepa' && !method.isDisabled
        ? t('shop.paymentKinds.sepa')
        : formatMethodLabel(method),
    getMethodSubtitle: (method: PaymentMethodResponse) =>
      method.isDefault && method.isChargeable
        ? `${describeMethodState(method)} · ${t('shop.methods.default')}`
        : describeMethodState(method),
    describePayment: (payment: { paymentKind: PaymentKind; paymentLabel: string }) =>
      payment.paymentLabel || t(`shop.paymentKinds.${payment.paymentKind}`),
    /** `reason` comes from the card processor, or is a bank's return code. */
    describeFailure: (reason: string | null | undefined) =>
      translateErrorCode(`declined_${reason}`) ?? t('shop.errors.payment_declined'),
  };
}
