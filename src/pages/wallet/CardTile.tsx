import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { WalletTile } from '../../components/WalletTile';
import { useFormat } from '../../hooks/useFormat';
import type { MyCard } from '../../services/wallet';

interface CardTileProps {
  card: Pick<MyCard, 'venue' | 'kind' | 'status' | 'numberLast4' | 'balanceMinor'>;
  /** Pass `false` when the screen's title already names the venue. */
  showVenue?: boolean;
  onPress?: () => void;
}

export function CardTile({ card, showVenue = true, onPress }: CardTileProps) {
  const { t } = useTranslation(['wallet', 'cards']);
  const format = useFormat();
  return (
    <WalletTile
      variant={card.kind === 'virtual' ? 'amber' : 'dark'}
      title={showVenue ? card.venue.name : undefined}
      accessory={
        card.status === 'blocked' && <Badge tone="danger" icon={Lock} label={t('blocked')} />
      }
      label={t('balance')}
      value={format.amount(card.balanceMinor)}
      unit={card.venue.currency}
      caption={t(`cards:kinds.${card.kind}`, { last4: card.numberLast4 })}
      onPress={onPress}
    />
  );
}
