import { useEffect, useState } from 'react';
import { useAppDispatch } from '@/hooks/useAppStore';
import { serverDataChanged } from '@/services/api/actions';
import { devApiUrl, syncDevClock } from '../devServer';
import type { FakeOutcome } from '../fakeBilling';

export type DevState = { now: string; outcome: FakeOutcome | null };

export async function callDevServer<Result>(method: string, path: string, body?: object) {
  const response = await fetch(`${devApiUrl}/dev${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} /dev${path} returned ${response.status}`);
  return (await response.json()) as Result;
}

/** The dev server's clock and forced outcome. A change also refreshes the app's screens. */
export function useDevState() {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<DevState>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const reportError = (error: Error) => setErrorMessage(error.message);

  useEffect(() => {
    callDevServer<DevState>('GET', '/state').then(setState, reportError);
  }, []);

  async function applyChange(change: Promise<unknown>) {
    try {
      await change;
      setState(await callDevServer<DevState>('GET', '/state'));
      await syncDevClock();
      setErrorMessage(undefined);
      dispatch(serverDataChanged());
    } catch (error) {
      reportError(error as Error);
    }
  }

  return { state, errorMessage, applyChange };
}
