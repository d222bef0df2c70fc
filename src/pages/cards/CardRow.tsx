import Broom from 'iconsax-react-nativejs/dist/esm/Broom';
import Card from 'iconsax-react-nativejs/dist/esm/Card';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/list/ListRow';
import type { CardListItem } from '../../services/cards';
import { useCardLabels } from './useCardLabels';

const ICONS = { virtual: Mobile, physical: Card, service: Broom };

interface CardRowProps {
  card: CardListItem;
  onPress?: () => void;
  disabled?: boolean;
}

export function CardRow({ card, ...row }: CardRowProps) {
  const { t } = useTranslation('cards');
  const { formatMoney, getCardName, getHolderName, getStatusBadge } = useCardLabels();
  const status = getStatusBadge(card);
  const [cardName, holderName] = [getCardName(card), getHolderName(card)];

  return (
    <ListRow
      {...row}
      icon={ICONS[card.kind]}
      tone={card.holder ? 'accent' : 'neutral'}
      title={card.holder ? holderName : cardName}
      subtitle={card.holder ? cardName : holderName}
      value={
        card.servicePurpose ? t(`purposes.${card.servicePurpose}`) : formatMoney(card.balanceMinor)
      }
      trailing={status.tone !== 'success' && <Badge {...status} />}
    />
  );
}
