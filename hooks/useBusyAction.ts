import { useRef, useState } from 'react';

/** Wraps an action so that a second call is ignored while the promise of the first is pending. */
export function useBusyAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let two taps within one frame through.
  const isRunning = useRef(false);

  async function runAction(...args: Args) {
    if (isRunning.current) return;
    const result = action(...args);
    if (!isPromise(result)) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await result;
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return [runAction, isBusy] as const;
}

function isPromise(value: unknown): value is PromiseLike<unknown> {
  return typeof value === 'object' && value !== null && 'then' in value;
}
