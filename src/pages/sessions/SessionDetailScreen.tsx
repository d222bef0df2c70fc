import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GlassIcon } from '../../components/GlassIcon';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { hasUsableData, QueryFallback } from '../../components/states/QueryBoundary';
import { SkeletonCard, SkeletonRows } from '../../components/states/Skeleton';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { createSessionPoursQuery } from '../../services/pours';
import { createSessionQuery } from '../../services/sessions';
import { PourSheets, type PourSelection } from './PourSheets';
import { SessionPourRow } from './SessionPourRow';
import { SessionSummary } from './SessionSummary';

const POLLING_INTERVAL_MS = 10_000;

const skeleton = (
  <>
    <SkeletonCard height={196} />
    <SkeletonCard height={88} columnCount={2} />
    <SkeletonRows rowCount={3} />
  </>
);

export function SessionDetailScreen() {
  const { t } = useTranslation(['sessions', 'cards']);
  const { sessionId } = useRouteParams('SessionDetail');
  const pollingInterval = usePollingInterval(POLLING_INTERVAL_MS);
  const sessionQuery = useQuery({
    ...createSessionQuery(sessionId),
    refetchInterval: ({ state }) => state.data?.status === 'open' && pollingInterval,
  });
  const poursQuery = useInfiniteQuery({
    ...createSessionPoursQuery(sessionId),
    refetchInterval: sessionQuery.data?.status === 'open' && pollingInterval,
  });
  const [selection, setSelection] = useState<PourSelection>();

  if (!hasUsableData(sessionQuery)) {
    return (
      <Screen title={t('detail.title')}>
        <QueryFallback query={sessionQuery} skeleton={skeleton} />
      </Screen>
    );
  }

  const session = sessionQuery.data;
  return (
    <Screen
      title={session.holderName ?? t('unnamedGuest')}
      subtitle={t(`cards:kinds.${session.cardKind}`, { last4: session.cardLast4 })}
      scroll={false}
    >
      <PagedList
        query={poursQuery}
        onRefresh={sessionQuery.refetch}
        header={
          <>
            <SessionSummary session={session} />
            <SectionHeader title={t('detail.pours')} />
          </>
        }
        renderItem={(pour) => (
          <SessionPourRow pour={pour} onPress={() => setSelection({ pour, sheet: 'details' })} />
        )}
        empty={
          <EmptyState
            illustration={<GlassIcon fillLevel={0} size={40} />}
            title={t('detail.noPours')}
          />
        }
      />
      {selection && <PourSheets selection={selection} onChange={setSelection} />}
    </Screen>
  );
}
