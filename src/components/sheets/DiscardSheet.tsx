import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  visible: boolean;
  onClose: () => void;
  /** Called after this sheet has left the screen, so it may dismiss the sheet's presenter. */
  onDiscard: () => void;
}

export function DiscardSheet({ visible, onClose, onDiscard }: DiscardSheetProps) {
  const { t } = useTranslation();
  const isConfirmed = useRef(false);

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      destructive
      write={false}
      onConfirm={() => {
        isConfirmed.current = true;
      }}
      onHidden={() => {
        if (isConfirmed.current) onDiscard();
        isConfirmed.current = false;
      }}
    />
  );
}
