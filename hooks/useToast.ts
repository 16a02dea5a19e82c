import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export type ShowToast = (message: string, tone?: 'success' | 'danger') => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** A toast also gives haptic feedback and is read out by screen readers. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
