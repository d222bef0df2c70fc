import type { InfiniteData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Page } from '../../api/types';
import { CustomerPourRow } from '../../components/CustomerPourRow';
import { GlassSquare } from '../../components/GlassIcon';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { QueryBoundary, type QueryState } from '../../components/states/QueryBoundary';
import { SkeletonRows } from '../../components/states/Skeleton';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { isPour, type HistoryRecord } from '../../services/history';

export const LAST_POUR_COUNT = 3;

interface LastPoursProps {
  query: QueryState<InfiniteData<Page<HistoryRecord>>>;
  /** Without cards the section appears only if there are pours, made with a card since returned. */
  hasCards: boolean;
}

export function LastPours({ query, hasCards }: LastPoursProps) {
  const { t } = useTranslation(['home', 'common']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const pours = query.data?.pages[0]?.items.slice(0, LAST_POUR_COUNT).filter(isPour) ?? [];
  const hasPours = pours.length > 0;
  if (!hasCards && !hasPours) return null;

  const seeAll = { label: t('common:actions.seeAll'), onPress: () => openTab('History') };
  return (
    <>
      <SectionHeader title={t('lastPours')} action={hasPours ? seeAll : undefined} />
      <QueryBoundary
        query={query}
        banner={false}
        skeleton={<SkeletonRows rowCount={LAST_POUR_COUNT} />}
      >
        {() => (
          <RowGroup>
            {pours.map((pour) => (
              <CustomerPourRow
                key={pour.id}
                pour={pour}
                time={format.timeOrDate(pour.at)}
                onPress={() => navigation.navigate('HistorySession', { sessionId: pour.sessionId })}
              />
            ))}
            {!hasPours && (
              <ListRow
                leading={<GlassSquare fillLevel={0} />}
                title={t('noPours.title')}
                subtitle={t('noPours.message')}
              />
            )}
          </RowGroup>
        )}
      </QueryBoundary>
    </>
  );
}
