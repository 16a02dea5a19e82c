import { useTranslation } from 'react-i18next';
import { usePaymentRequest } from '@/hooks/shop/usePaymentRequest';
import { useToast } from '@/hooks/useToast';
import { usePaySubscriptionMutation } from '@/services/api/generated';

/** Pays every period that a subscription owes. */
export function useOverduePayment(subscriptionId: string, onSubmitted: () => void) {
  const { t } = useTranslation();
  const showToast = useToast();
  const payment = usePaymentRequest();
  const [paySubscription] = usePaySubscriptionMutation();

  function payWith(methodId: string) {
    return payment.submitPayment(async (idempotencyKey) => {
      const { amountOwedCents } = await paySubscription({
        subscriptionId,
        owedPaymentRequest: { methodId },
        'Idempotency-Key': idempotencyKey,
      }).unwrap();
      // A debit or an unknown charge leaves the amount owed, which the subscription explains.
      showToast(t(amountOwedCents === 0 ? 'billing.pay.paid' : 'billing.pay.started'));
      onSubmitted();
    });
  }

  return { payment, payWith };
}
