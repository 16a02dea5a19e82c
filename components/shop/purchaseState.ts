import type { Tone } from '@/components/ui/tones';
import type { PurchaseResponse } from '@/services/api/generated';

export const PURCHASE_STATE_TONES = {
  paid: 'success',
  pending: 'info',
  unknown: 'warning',
  owed: 'danger',
  failed: 'danger',
  refunded: 'neutral',
} as const satisfies Record<string, Tone>;

/** Refines `status` into what the user needs to know. */
export function getPurchaseState(purchase: PurchaseResponse): keyof typeof PURCHASE_STATE_TONES {
  if (purchase.isOutcomeUnknown) return 'unknown';
  if (purchase.amountOwedCents > 0 && !purchase.isPaymentPending) return 'owed';
  return purchase.status;
}
