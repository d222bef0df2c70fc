import { useState, type PropsWithChildren } from 'react';

import { createSheetQueue, SheetQueueContext } from './sheetQueue';

/** One level of sheets. The app has one, and each sheet has another for the sheets inside it. */
export function SheetQueueProvider({ children }: PropsWithChildren) {
  const [queue] = useState(createSheetQueue);
  return <SheetQueueContext value={queue}>{children}</SheetQueueContext>;
}
