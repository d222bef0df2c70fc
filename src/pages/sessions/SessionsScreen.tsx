import { useInfiniteQuery } from '@tanstack/react-query';
import AddCircle from 'iconsax-react-nativejs/dist/esm/AddCircle';
import Broom from 'iconsax-react-nativejs/dist/esm/Broom';
import MoneyRemove from 'iconsax-react-nativejs/dist/esm/MoneyRemove';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../components/ActionTile';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { TileGrid } from '../../components/TileGrid';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useMembership';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { createSessionsQuery, type Session, type SessionStatus } from '../../services/sessions';
import { SessionRow } from './SessionRow';
import { useDaySections } from './useDaySections';

const STATUSES: SessionStatus[] = ['open', 'closed'];
const POLLING_INTERVAL_MS = 10_000;

export function SessionsScreen() {
  const { t } = useTranslation(['sessions', 'cards']);
  const navigation = useAppNavigation();
  const { venue, role } = useMembership();
  const [status, setStatus] = useState<SessionStatus>('open');
  const pollingInterval = usePollingInterval(POLLING_INTERVAL_MS);
  const query = useInfiniteQuery({
    ...createSessionsQuery(venue.id, status),
    refetchInterval: status === 'open' && pollingInterval,
  });
  const daySections = useDaySections((session: Session) => session.openedAt);

  const header = (
    <>
      <TileGrid>
        <ActionTile
          icon={AddCircle}
          label={t('cards:session.select')}
          write
          onPress={() => navigation.navigate('SelectCard', { purpose: 'openSession' })}
        />
        <ActionTile
          icon={MoneyRemove}
          tone="neutral"
          label={t('unbilled.title')}
          onPress={() => navigation.navigate('UnbilledPours')}
        />
        {role === 'manager' && (
          <ActionTile
            icon={Broom}
            tone="neutral"
            label={t('service.title')}
            onPress={() => navigation.navigate('ServicePours')}
          />
        )}
      </TileGrid>
      <SegmentedControl
        options={STATUSES.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
    </>
  );

  return (
    <Screen title={t('title')} subtitle={venue.name} scroll={false}>
      <PagedList
        query={query}
        header={header}
        sections={status === 'closed' ? daySections : undefined}
        renderItem={(session) => <SessionRow session={session} />}
        empty={
          <EmptyState
            icon={Timer1}
            title={t(`empty.${status}.title`)}
            message={t(`empty.${status}.message`)}
          />
        }
      />
    </Screen>
  );
}
