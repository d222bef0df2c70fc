import Drop from 'iconsax-react-nativejs/dist/esm/Drop';
import Moneys from 'iconsax-react-nativejs/dist/esm/Moneys';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { DetailRow } from '../../components/list/DetailRow';
import { RowGroup } from '../../components/list/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { StatTile } from '../../components/StatTile';
import { TileGrid } from '../../components/TileGrid';
import { useFormat } from '../../hooks/useFormat';

export function SessionSummary({ session }: { session: Schemas['SessionResponse'] }) {
  const { t } = useTranslation(['history', 'cards', 'common']);
  const format = useFormat();
  const cardName = t(`cards:kinds.${session.cardKind}`, { last4: session.cardLast4 });

  return (
    <>
      <TileGrid>
        <StatTile icon={Drop} label={t('session.poured')} value={format.volume(session.totalMl)} />
        <StatTile
          icon={Moneys}
          label={`${t('session.spent')}, ${session.venue.currency}`}
          value={format.amount(session.totalMinor)}
        />
      </TileGrid>
      <RowGroup>
        <DetailRow label={t('session.card')} value={cardName} />
        <DetailRow label={t('session.opened')} value={format.timestamp(session.openedAt)} />
        {session.closedAt && (
          <DetailRow label={t('session.closed')} value={format.timestamp(session.closedAt)} />
        )}
      </RowGroup>
      <SectionHeader
        title={t('kinds.pours')}
        detail={t('common:pourCount', { count: session.pourCount })}
      />
    </>
  );
}
