import { Fragment } from 'react';

import type { StaffCard } from '../../../services/cards';
import { AdjustSheet } from './AdjustSheet';
import { CARD_COMMANDS, type CardSheetName } from './cardSheet';
import { CommandSheet } from './CommandSheet';
import { DrinkLimitSheet } from './DrinkLimitSheet';
import { LoadSheet } from './LoadSheet';
import { MenuSheet } from './MenuSheet';
import { RefundSheet } from './RefundSheet';
import { ReturnSheet } from './ReturnSheet';
import { SessionSheet } from './SessionSheet';

interface CardSheetsProps {
  card: StaffCard;
  sheetName: CardSheetName | undefined;
  onOpen: (name: CardSheetName) => void;
  onClose: () => void;
  onOutdated: () => Promise<void>;
}

export function CardSheets({ card, sheetName, onOpen, onClose, onOutdated }: CardSheetsProps) {
  const getProps = (name: CardSheetName) => ({ card, visible: name === sheetName, onClose });
  return (
    <>
      <MenuSheet {...getProps('menu')} onOpenSheet={onOpen} />
      {/* The key discards the idempotency key of an unanswered request once the user has seen a new
          balance or limit. Otherwise the server would take the next equal amount for a retry. */}
      <Fragment key={`${card.balanceMinor}:${card.drinkAllowance?.limitDrinkCount}`}>
        <LoadSheet {...getProps('load')} />
        <AdjustSheet {...getProps('adjust')} />
        <RefundSheet {...getProps('refund')} />
        <DrinkLimitSheet {...getProps('drinkLimit')} />
      </Fragment>
      <ReturnSheet {...getProps('return')} onOutdated={onOutdated} />
      <SessionSheet {...getProps('session')} />

      {CARD_COMMANDS.map((command) => (
        <CommandSheet key={command} {...getProps(command)} command={command} />
      ))}
    </>
  );
}
