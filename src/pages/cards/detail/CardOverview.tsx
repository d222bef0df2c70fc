import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import Unlock from 'iconsax-react-nativejs/dist/esm/Unlock';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../../components/ActionTile';
import { Notice } from '../../../components/Notice';
import { TileGrid } from '../../../components/TileGrid';
import type { StaffCard } from '../../../services/cards';
import type { CardSheetName } from '../sheets/cardSheet';
import { CardStatusRows } from './CardStatusRows';
import { CardTile } from './CardTile';

interface CardOverviewProps {
  card: StaffCard;
  onOpenSheet: (name: CardSheetName) => void;
}

/** Everything above a card's transactions. */
export function CardOverview({ card, onOpenSheet }: CardOverviewProps) {
  const { t } = useTranslation('cards');
  const isBlocked = card.status === 'blocked';
  const hasBalance = card.kind !== 'service';
  const getTileProps = (name: 'load' | 'adjust' | 'session' | 'block' | 'unblock') => ({
    write: true,
    label: t(`${name}.action`),
    onPress: () => onOpenSheet(name),
  });

  return (
    <>
      {isBlocked && <Notice tone="danger" icon={Lock} message={t('detail.blocked')} />}
      {card.hasHolderLeft && <Notice message={t('detail.holderLeft')} />}
      <CardTile card={card} />
      <TileGrid>
        {hasBalance && <ActionTile {...getTileProps('load')} icon={Add} disabled={isBlocked} />}
        {hasBalance && <ActionTile {...getTileProps('adjust')} icon={Edit2} tone="neutral" />}
        <ActionTile
          {...getTileProps('session')}
          icon={Timer1}
          tone={card.openSession ? 'success' : 'neutral'}
          disabled={isBlocked && !card.openSession}
        />
        {isBlocked ? (
          <ActionTile {...getTileProps('unblock')} icon={Unlock} tone="success" />
        ) : (
          <ActionTile {...getTileProps('block')} icon={Lock} tone="danger" />
        )}
      </TileGrid>
      {hasBalance && <CardStatusRows card={card} onOpenSheet={onOpenSheet} />}
    </>
  );
}
