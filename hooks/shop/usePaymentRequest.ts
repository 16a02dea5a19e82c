import { useEffect, useEffectEvent, useState } from 'react';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { isOutcomeUnknown } from '@/services/api/errors';

const REPLAY_DELAY_MS = 3000;

type PaymentSender = (idempotencyKey: string) => Promise<unknown>;

/**
 * Sends one payment at a time and keeps its error. A request that gets no verdict is replayed with
 * the same idempotency key until it gets one, so it charges at most once.
 */
export function usePaymentRequest() {
  const sendWithKey = useIdempotencyKey();
  const [failure, setFailure] = useState<{ error: unknown; sendPayment: PaymentSender }>();
  const isUnconfirmed = isOutcomeUnknown(failure?.error);

  const [submitPayment, isSending] = useBusyAction(async (sendPayment: PaymentSender) => {
    if (!isUnconfirmed) setFailure(undefined);
    try {
      await sendWithKey('payment', sendPayment);
      setFailure(undefined);
    } catch (error) {
      setFailure({ error, sendPayment });
    }
  });

  const replayPayment = useEffectEvent(submitPayment);
  useEffect(() => {
    if (!failure || !isOutcomeUnknown(failure.error)) return;
    const timer = setTimeout(() => replayPayment(failure.sendPayment), REPLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [failure]);

  return {
    submitPayment,
    error: failure?.error,
    isUnconfirmed,
    isInProgress: isSending || isUnconfirmed,
  };
}

export type PaymentRequest = ReturnType<typeof usePaymentRequest>;
