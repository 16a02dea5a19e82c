import { createContext } from 'react';
import type { StudioResponse, UserResponse } from '@/services/api/generated';
import { useRequiredContext } from './useRequiredContext';

export type Account = {
  user: UserResponse;
  studios: StudioResponse[];
  /** Undefined until a client has joined a studio. */
  studio: StudioResponse | undefined;
};

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

/** The selected studio. Every signed-in route outside the (account) group has one. */
export function useStudio(): StudioResponse {
  const { studio } = useAccount();
  if (!studio) throw new Error('useStudio requires an account with a studio');
  return studio;
}
