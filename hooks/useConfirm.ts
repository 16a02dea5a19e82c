import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};
export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}
