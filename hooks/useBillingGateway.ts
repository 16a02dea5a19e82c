import { useMemo } from 'react';
import type { BillingGateway } from '@/services/billing/BillingGateway';
import { sendRequest } from '@/store/requests';
import { useAdapters } from './useAdapters';
import { useAppDispatch } from './useAppStore';

export function useBillingGateway(): BillingGateway {
  const { createBillingGateway } = useAdapters();
  const dispatch = useAppDispatch();
  return useMemo(
    () => createBillingGateway((request) => dispatch(sendRequest(request))),
    [createBillingGateway, dispatch],
  );
}
