import { useState } from 'react';

import type { FormControls } from '../../hooks/useForm';
import { DiscardSheet } from '../sheets/DiscardSheet';
import { Sheet, type SheetProps } from '../sheets/Sheet';
import { SubmitButton } from './SubmitButton';

interface FormSheetProps extends SheetProps {
  form: FormControls;
  submitLabel: string;
  destructive?: boolean;
  /** Pass `false` when the input is a press or two, and not worth a question before closing. */
  confirmDiscard?: boolean;
}

/** A sheet with a submit button. It resets `form` once it has closed. */
export function FormSheet({
  form,
  submitLabel,
  destructive,
  confirmDiscard = true,
  onClose,
  onHidden,
  footer,
  children,
  ...sheet
}: FormSheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    // The outcome of a running request must stay visible.
    if (form.isSubmitting) return;
    if (confirmDiscard && form.hasUnsavedInput()) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <Sheet
      {...sheet}
      onClose={requestClose}
      onHidden={() => {
        form.reset();
        onHidden?.();
      }}
      footer={
        <>
          <SubmitButton
            form={form}
            label={submitLabel}
            variant={destructive ? 'danger' : 'primary'}
          />
          {footer}
        </>
      }
    >
      {children}
      <DiscardSheet
        visible={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onDiscard={onClose}
      />
    </Sheet>
  );
}
