import { useState } from 'react';
import { useStudio } from '@/hooks/useAccount';
import { useListPaymentMethodsQuery } from '@/services/api/generated';

type Options = {
  /** Selected at first, in place of the default method. */
  preferredId?: string | null;
  excludedId?: string | null;
};

/** The state of a PaymentMethodPicker. `method` is undefined while none can be charged. */
export function useMethodSelection({ preferredId, excludedId }: Options = {}) {
  const query = useListPaymentMethodsQuery({ studioId: useStudio().id });
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [idsBeforeAdding, setIdsBeforeAdding] = useState<string[] | null>(null);

  const methods = (query.currentData?.items ?? []).filter(({ id }) => id !== excludedId);
  const chargeableMethods = methods.filter(({ isChargeable }) => isChargeable);
  const method =
    chargeableMethods.find(({ id }) => idsBeforeAdding && !idsBeforeAdding.includes(id)) ??
    chargeableMethods.find(({ id }) => id === (chosenId ?? preferredId)) ??
    chargeableMethods[0];

  return {
    query,
    methods,
    method,
    selectMethod(methodId: string) {
      setIdsBeforeAdding(null);
      setChosenId(methodId);
    },
    /** Selects the next method that appears in the list. */
    selectNextAddedMethod() {
      setChosenId(method?.id ?? null);
      setIdsBeforeAdding(methods.map(({ id }) => id));
    },
  };
}

export type MethodSelection = ReturnType<typeof useMethodSelection>;
