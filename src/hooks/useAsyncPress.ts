import { useRef, useState } from 'react';

/** Wraps a press handler so that presses are ignored while the promise it returned is pending. */
export function useAsyncPress(onPress: () => unknown) {
  const [isPending, setIsPending] = useState(false);
  // Two presses can arrive before React renders the pending state.
  const isPendingRef = useRef(false);

  async function handlePress() {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { handlePress: () => void handlePress(), isPending };
}
