import { createContext, useContext, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

/** Whether the enclosing sheet has finished opening. Undefined outside a sheet. */
export const SheetShownContext = createContext<boolean | undefined>(undefined);

/**
 * The input props that focus it when it appears. In a sheet the focus waits for the sheet to open,
 * because Android shows no keyboard for an input whose window does not have the focus yet.
 */
export function useAutoFocus(autoFocus: boolean | undefined) {
  const isSheetShown = useContext(SheetShownContext);
  const ref = useRef<TextInput>(null);

  useEffect(() => {
    if (autoFocus && isSheetShown) ref.current?.focus();
  }, [autoFocus, isSheetShown]);

  return autoFocus && isSheetShown !== undefined ? { ref } : { autoFocus };
}
