import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaymentTexts } from '@/hooks/shop/usePaymentTexts';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useToast } from '@/hooks/useToast';
import { isApiError, isOutcomeUnknown } from '@/services/api/errors';
import { usePaySubscriptionMutation } from '@/services/api/generated';
import { getErrorMessage } from '@/translation/errorMessages';

/** Pays what a subscription owes. A failure stays on screen as `failureMessage`. */
export function useOverduePayment(subscriptionId: string, onSubmitted: () => void) {
  const { t } = useTranslation();
  const { describeFailure } = usePaymentTexts();
  const showToast = useToast();
  const sendWithKey = useIdempotencyKey();
  const [paySubscription] = usePaySubscriptionMutation();
  const [failureMessage, setFailureMessage] = useState<string>();

  function describeError(error: unknown): string {
    if (isOutcomeUnknown(error)) return t('billing.pay.noAnswer');
    const isDeclined = isApiError(error) && error.code === 'payment_declined';
    return isDeclined ? describeFailure(error.reason) : getErrorMessage(error);
  }

  async function payWith(methodId: string) {
    setFailureMessage(undefined);
    try {
      const { amountOwedCents } = await sendWithKey(methodId, (key) =>
        paySubscription({
          subscriptionId,
          owedPaymentRequest: { methodId },
          'Idempotency-Key': key,
        }).unwrap(),
      );
      // A debit or an unknown charge leaves the amount owed, which the subscription explains.
      showToast(t(amountOwedCents === 0 ? 'billing.pay.paid' : 'billing.pay.started'));
      onSubmitted();
    } catch (error) {
      setFailureMessage(describeError(error));
    }
  }

  return { payWith, failureMessage };
}
