import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { useDevice } from '../../device/DeviceContext';
import { useAsyncPress } from '../../hooks/useAsyncPress';
import { useFeedback } from '../../hooks/useFeedback';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends PropsWithChildren {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet closes when a returned promise resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  successMessage?: string;
  destructive?: boolean;
  /** Pass `false` for an action that works offline. */
  write?: boolean;
  onHidden?: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  successMessage,
  destructive = false,
  write = true,
  onHidden,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const { showSuccess } = useFeedback();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirm() {
    setErrorMessage(undefined);
    try {
      await onConfirm();
    } catch (error) {
      device.playHaptic('error');
      return setErrorMessage(getErrorMessage(error));
    }
    if (successMessage) showSuccess(successMessage);
    sheet.onClose();
  }

  const { handlePress, isPending } = useAsyncPress(confirm);

  function requestClose() {
    // The outcome of a running request must stay visible.
    if (!isPending) sheet.onClose();
  }

  return (
    <Sheet
      {...sheet}
      onClose={requestClose}
      subtitle={message}
      onHidden={() => {
        setErrorMessage(undefined);
        onHidden?.();
      }}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            write={write}
            loading={isPending}
            onPress={handlePress}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={requestClose}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
