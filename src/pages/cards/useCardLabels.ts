import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import type { CardListItem } from '../../services/cards';
import type { Tone } from '../../theme/colors';

/** The texts that describe a card of the selected venue. */
export function useCardLabels() {
  const { t } = useTranslation('cards');
  const { venue } = useMembership();
  const format = useFormat();

  return {
    formatMoney: (amountMinor: number) => format.money(amountMinor, venue.currency),

    getCardName: (card: CardListItem) => t(`kinds.${card.kind}`, { last4: card.numberLast4 }),

    getHolderName({ holder, kind }: CardListItem): string {
      if (!holder) return t(kind === 'physical' ? 'noHolder' : 'deletedAccount');
      return holder.displayName || (holder.email ?? t('deletedAccount'));
    },

    getStatusBadge(card: CardListItem): { label: string; tone: Tone } {
      if (card.status === 'blocked') return { label: t('statuses.blocked'), tone: 'danger' };
      if (card.hasHolderLeft) return { label: t('statuses.stopped'), tone: 'warning' };
      return { label: t('statuses.active'), tone: 'success' };
    },
  };
}
