import { useState } from 'react';

/** The state of sibling sheets, of which at most one is open. */
export function useNamedSheets<Name extends string>() {
  const [openName, setOpenName] = useState<Name>();
  return {
    openSheet: (name: Name) => setOpenName(name),
    getSheetProps: (name: Name) => ({
      visible: openName === name,
      onClose: () => setOpenName(undefined),
    }),
  };
}
