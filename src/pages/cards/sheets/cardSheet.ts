import { parseAmount } from '../../../domain/money';
import type { StaffCard } from '../../../services/cards';

export const CARD_COMMANDS = ['block', 'unblock', 'unlink', 'release'] as const;
export type CardCommand = (typeof CARD_COMMANDS)[number];
export type CardSheetName =
  CardCommand | 'menu' | 'load' | 'adjust' | 'refund' | 'return' | 'session' | 'drinkLimit';

export interface CardSheetProps {
  card: StaffCard;
  visible: boolean;
  onClose: () => void;
}

export const REFUND_METHODS = ['cash', 'bank_card'] as const;

/** The typed amount in minor units, or `undefined` unless it is between 1 and `maxMinor`. */
export function parseAmountUpTo(text: string, maxMinor: number): number | undefined {
  const amountMinor = parseAmount(text) ?? 0;
  return amountMinor > 0 && amountMinor <= maxMinor ? amountMinor : undefined;
}
