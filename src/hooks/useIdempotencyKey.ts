import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * One key per submitted intent. `getKey` returns the same key for an equal `intent` until
 * `clearKey` is called after a success, so a retry after a timeout is applied once.
 */
export function useIdempotencyKey() {
  const keysByIntent = useRef(new Map<string, string>());

  function getKey(intent: unknown): string {
    const serializedIntent = JSON.stringify(intent);
    const key = keysByIntent.current.get(serializedIntent) ?? randomUUID();
    keysByIntent.current.set(serializedIntent, key);
    return key;
  }

  return { getKey, clearKey: () => keysByIntent.current.clear() };
}
