import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useCardCommand } from '../../../services/cards';
import { useCardLabels } from '../useCardLabels';
import type { CardCommand, CardSheetProps } from './cardSheet';

interface CommandSheetProps extends CardSheetProps {
  command: CardCommand;
}

/** Confirms a change of the card that needs no input. */
export function CommandSheet({ card, command, ...sheet }: CommandSheetProps) {
  const { t } = useTranslation('cards');
  const { formatMoney, getHolderName } = useCardLabels();
  const { mutateAsync } = useCardCommand(card.id);

  return (
    <ConfirmSheet
      {...sheet}
      title={t(`${command}.title`)}
      message={t(`${command}.message`, {
        name: getHolderName(card),
        amount: formatMoney(card.balanceMinor),
      })}
      confirmLabel={t(`${command}.confirm`)}
      successMessage={t(`${command}.success`)}
      destructive={command !== 'unblock'}
      onConfirm={() => mutateAsync(command === 'release' ? 'release-reservations' : command)}
    />
  );
}
