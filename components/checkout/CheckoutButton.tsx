import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import type { Checkout } from '@/hooks/shop/useCheckout';
import { useFormatters } from '@/hooks/useFormatters';
import type { BillingPeriod } from '@/services/api/generated';

type Props = { checkout: Checkout; billingPeriod: BillingPeriod | null };

export function CheckoutButton({ checkout, billingPeriod }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { amountCents, method, selection } = checkout;
  const isFree = amountCents === 0;
  const isMethodMissing = !isFree && !method;

  function getLabel() {
    if (isFree) return t('shop.checkout.getFree');
    const amount = formatMoney(amountCents);
    return t(billingPeriod ? 'shop.checkout.subscribe' : 'shop.checkout.pay', { amount });
  }

  function getHint() {
    if (isMethodMissing) {
      const offeredKinds = selection.query.currentData?.offeredKinds;
      if (!offeredKinds) return undefined;
      return offeredKinds.length > 0
        ? t('shop.errors.payment_method_required')
        : t('shop.methods.noneOffered.title');
    }
    if (billingPeriod) return t(`shop.checkout.renews.${billingPeriod}`);
    return method?.kind === 'sepa' ? t('shop.checkout.sepaHint') : undefined;
  }

  return (
    <WriteButton
      icon={isFree ? undefined : 'lock'}
      label={getLabel()}
      hint={getHint()}
      isDisabled={isMethodMissing || !checkout.quoteQuery.currentData}
      isBusy={checkout.payment.isInProgress}
      onPress={checkout.confirmPurchase}
    />
  );
}
