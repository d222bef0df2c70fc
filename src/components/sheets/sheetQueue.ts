import { createContext, useContext, useEffect, useId, useSyncExternalStore } from 'react';

/** iOS refuses to present a modal until UIKit has finished dismissing the previous one. */
const DISMISSAL_DELAY_MS = 100;

/** Lets sibling sheets appear one at a time, in the order in which they were opened. */
export function createSheetQueue() {
  let sheetIds: string[] = [];
  const listeners = new Set<() => void>();

  function setSheetIds(nextIds: string[]) {
    sheetIds = nextIds;
    listeners.forEach((listener) => listener());
  }

  return {
    getCurrentId: () => sheetIds[0],
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Returns the function that leaves the queue. */
    enqueue(sheetId: string) {
      setSheetIds([...sheetIds, sheetId]);
      return () => {
        const dequeue = () => {
          const index = sheetIds.indexOf(sheetId);
          setSheetIds(sheetIds.filter((_, otherIndex) => otherIndex !== index));
        };
        setTimeout(dequeue, DISMISSAL_DELAY_MS);
      };
    },
  };
}

export const SheetQueueContext = createContext(createSheetQueue());

/** Queues the calling sheet while `isOpen`, and returns whether it is first in the queue. */
export function useIsFirstInSheetQueue(isOpen: boolean): boolean {
  const queue = useContext(SheetQueueContext);
  const sheetId = useId();
  useEffect(() => (isOpen ? queue.enqueue(sheetId) : undefined), [isOpen, queue, sheetId]);
  return useSyncExternalStore(queue.subscribe, () => queue.getCurrentId() === sheetId);
}
