import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import ScanBarcode from 'iconsax-react-nativejs/dist/esm/ScanBarcode';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../components/ActionTile';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { TileGrid } from '../../components/TileGrid';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useOptionalMembership } from '../../hooks/useMembership';
import { useBlockMyCard, type MyCard } from '../../services/wallet';

export function CardActions({ card }: { card: MyCard }) {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const hasCodeTab = useOptionalMembership() === undefined;
  const blockCard = useBlockMyCard(card.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const isActive = card.status === 'active';

  return (
    <>
      <TileGrid>
        {hasCodeTab && isActive && card.kind === 'virtual' && (
          <ActionTile
            icon={ScanBarcode}
            label={t('showCode')}
            onPress={() => openTab('VirtualCard')}
          />
        )}
        <ActionTile
          icon={Shop}
          label={t('viewVenue')}
          onPress={() =>
            navigation.navigate('VenueDetail', { venueId: card.venueId }, { pop: true })
          }
        />
        <ActionTile
          icon={Lock}
          tone="danger"
          label={t('block.action')}
          write
          disabled={!isActive}
          onPress={() => setIsConfirming(true)}
        />
      </TileGrid>
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('block.title')}
        message={t('block.message', {
          amount: format.money(card.balanceMinor, card.venue.currency),
          venue: card.venue.name,
        })}
        confirmLabel={t('block.action')}
        successMessage={t('block.success')}
        destructive
        onConfirm={() => blockCard.mutateAsync()}
      />
    </>
  );
}
