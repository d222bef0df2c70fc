import Card from 'iconsax-react-nativejs/dist/esm/Card';
import StopCircle from 'iconsax-react-nativejs/dist/esm/StopCircle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../components/ActionTile';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/list/DetailRow';
import { RowGroup } from '../../components/list/RowGroup';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { TileGrid } from '../../components/TileGrid';
import { WalletTile } from '../../components/WalletTile';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useCloseSession, type Session } from '../../services/sessions';

export function SessionSummary({ session }: { session: Session }) {
  const { t } = useTranslation(['sessions', 'common']);
  const navigation = useAppNavigation();
  const { venue, status, cardId, closedAt } = session;
  const format = useFormat(venue.timezone);
  const closing = useCloseSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const isOpen = status === 'open';
  // Returns to the card if the user came from it.
  const viewCard = () => navigation.navigate('CardDetail', { cardId }, { pop: true });

  return (
    <>
      <WalletTile
        variant="dark"
        title={t('detail.title')}
        accessory={<Badge label={t(`statuses.${status}`)} tone={isOpen ? 'success' : 'neutral'} />}
        label={t('detail.total')}
        value={format.amount(session.totalMinor)}
        unit={venue.currency}
        caption={`${format.volume(session.totalMl)} · ${t('common:pourCount', { count: session.pourCount })}`}
      />
      {isOpen ? (
        <TileGrid>
          <ActionTile icon={Card} label={t('detail.viewCard')} onPress={viewCard} />
          <ActionTile
            icon={StopCircle}
            tone="danger"
            label={t('closing.action')}
            write
            onPress={() => setIsConfirming(true)}
          />
        </TileGrid>
      ) : (
        <Button variant="surface" icon={Card} label={t('detail.viewCard')} onPress={viewCard} />
      )}
      <RowGroup>
        <DetailRow label={t('detail.opened')} value={format.timestamp(session.openedAt)} />
        <DetailRow
          label={t(closedAt ? 'detail.closed' : 'detail.lastActivity')}
          value={format.timestamp(closedAt ?? session.lastActivityAt)}
        />
      </RowGroup>
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('closing.title')}
        message={t('closing.message')}
        confirmLabel={t('closing.action')}
        onConfirm={() => closing.mutateAsync(session.id)}
        successMessage={t('closing.success')}
      />
    </>
  );
}
