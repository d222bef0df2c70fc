import { useState } from 'react';

import type { CardListItem } from '../../../services/cards';

/** The chosen card, which outlives its confirmation sheet so that the sheet can slide out. */
export function useCardSelection() {
  const [selectedCard, setSelectedCard] = useState<CardListItem>();
  const [isConfirming, setIsConfirming] = useState(false);

  function selectCard(card: CardListItem) {
    setSelectedCard(card);
    setIsConfirming(true);
  }

  return {
    selectedCard,
    pickerProps: { paused: isConfirming, onSelect: selectCard },
    sheetProps: { visible: isConfirming, onClose: () => setIsConfirming(false) },
  };
}
