import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { isOutcomeUnknown } from '@/services/api/errors';

/**
 * Returns a function that runs a request with an idempotency key. When the outcome is unknown, the
 * next call for the same `subject` reuses the key, so the server applies the request once.
 */
export function useIdempotencyKey() {
  const unresolvedKeys = useRef(new Map<string, string>());

  return async function sendWithKey<Result>(
    subject: string,
    sendRequest: (idempotencyKey: string) => Promise<Result>,
  ): Promise<Result> {
    const key = unresolvedKeys.current.get(subject) ?? randomUUID();
    unresolvedKeys.current.set(subject, key);
    try {
      const result = await sendRequest(key);
      unresolvedKeys.current.delete(subject);
      return result;
    } catch (error) {
      if (!isOutcomeUnknown(error)) unresolvedKeys.current.delete(subject);
      throw error;
    }
  };
}
