import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Button } from '@/components/ui/Button';
import type { Checkout } from '@/hooks/shop/useCheckout';
import { useFormatters } from '@/hooks/useFormatters';
import type { BillingPeriod } from '@/services/api/generated';
import { goToTab } from '@/utils/tabNavigation';

type Props = { checkout: Checkout; billingPeriod: BillingPeriod | null };

export function CheckoutButton({ checkout, billingPeriod }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { amountCents, method, selection } = checkout;
  const isFree = amountCents === 0;
  const isMethodMissing = !isFree && !method;
  const offeredKinds = selection.query.currentData?.offeredKinds;

  if (isMethodMissing && offeredKinds?.length === 0) {
    return <Button label={t('shop.store.openSchedule')} onPress={() => goToTab('/schedule')} />;
  }

  function getLabel() {
    if (isFree) return t('shop.checkout.getFree');
    const amount = formatMoney(amountCents);
    return t(billingPeriod ? 'shop.checkout.subscribe' : 'shop.checkout.pay', { amount });
  }

  function getHint() {
    if (isMethodMissing) return offeredKinds && t('shop.errors.payment_method_required');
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
