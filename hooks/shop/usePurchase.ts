import { api, useGetPurchaseQuery } from '@/services/api/generated';

const POLLING_INTERVAL_MS = 3000;

/** Polls while the outcome is unknown, so it resolves even without live updates. */
export function usePurchase(purchaseId: string) {
  const { data } = api.endpoints.getPurchase.useQueryState({ purchaseId });
  const pollingInterval = data?.isOutcomeUnknown ? POLLING_INTERVAL_MS : 0;
  return useGetPurchaseQuery({ purchaseId }, { pollingInterval });
}
