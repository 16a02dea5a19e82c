import { getErrorMessage } from '@/translation/errorMessages';
import { useBusyAction } from './useBusyAction';
import { useToast } from './useToast';

/** A busy action whose failure is shown as a toast. */
export function useWriteAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const showToast = useToast();
  return useBusyAction(async (...args: Args) => {
    try {
      await action(...args);
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    }
  });
}
