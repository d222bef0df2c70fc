import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { CustomerPourRow } from '../../components/CustomerPourRow';
import { GlassIcon } from '../../components/GlassIcon';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { hasUsableData } from '../../components/states/QueryBoundary';
import { SkeletonCard, SkeletonRows } from '../../components/states/Skeleton';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { createHistorySessionQuery } from '../../services/history';
import { SessionSummary } from './SessionSummary';

export function HistorySessionScreen() {
  const { t } = useTranslation('history');
  const format = useFormat();
  const { sessionId } = useRouteParams('HistorySession');
  const query = useInfiniteQuery(createHistorySessionQuery(sessionId));
  const session = hasUsableData(query) ? query.data.pages[0]?.session : undefined;

  return (
    <Screen
      title={session?.venue.name ?? t('session.title')}
      subtitle={session && format.dayHeading(session.openedAt)}
      right={
        session && (
          <Badge
            tone={session.status === 'open' ? 'success' : 'neutral'}
            label={t(`session.statuses.${session.status}`)}
          />
        )
      }
      scroll={false}
    >
      <PagedList
        query={query}
        header={session && <SessionSummary session={session} />}
        renderItem={(pour) => (
          <CustomerPourRow
            pour={pour}
            source={t('tap', { number: pour.tapNumber })}
            time={format.time(pour.at)}
          />
        )}
        skeleton={
          <>
            <SkeletonCard height={120} columnCount={2} />
            <SkeletonCard height={148} />
            <SkeletonRows rowCount={3} />
          </>
        }
        empty={
          <EmptyState
            illustration={<GlassIcon fillLevel={0} size={48} />}
            title={t('session.noPours')}
          />
        }
      />
    </Screen>
  );
}
