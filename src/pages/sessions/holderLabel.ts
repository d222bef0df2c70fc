import { i18n } from '../../i18n/i18n';

/** The holder's name, or the card's last digits for a guest without one. */
export function getHolderLabel(record: { holderName: string | null; cardLast4: string }): string {
  return record.holderName ?? i18n.t('sessions:guest', { last4: record.cardLast4 });
}
