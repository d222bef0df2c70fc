import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CustomerPourRow } from '../../components/CustomerPourRow';
import { GlassIcon } from '../../components/GlassIcon';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { NoResults } from '../../components/states/NoResults';
import { useDevice } from '../../device/DeviceContext';
import { createDateRange } from '../../domain/dateRange';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { discardOlderPages } from '../../services/appendOnlyQuery';
import {
  createHistoryQuery,
  isPour,
  type HistoryKind,
  type HistoryRecord,
} from '../../services/history';
import { HistoryFilterChips, type HistoryFilters } from './HistoryFilterChips';
import { SessionRow } from './SessionRow';

const KINDS: HistoryKind[] = ['pours', 'sessions'];

function toQueryFilters({ venue, range }: HistoryFilters, today: string) {
  // The tab can stay open past midnight, so a preset such as Today is resolved again.
  const dates = range && range.preset !== 'custom' ? createDateRange(range.preset, today) : range;
  return { venueId: venue?.id, from: dates?.from, to: dates?.to };
}

export function HistoryScreen() {
  const { t } = useTranslation('history');
  const format = useFormat();
  const { localization } = useDevice();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const [kind, setKind] = useState<HistoryKind>('pours');
  const [filters, setFilters] = useState<HistoryFilters>({});
  const today = useToday();
  const queryOptions = createHistoryQuery(localization, kind, toQueryFilters(filters, today));
  const query = useInfiniteQuery(queryOptions);
  const { venue, range } = filters;

  function getDayHeader({ day }: HistoryRecord) {
    const costs = day.costs.map(({ costMinor, currency }) => format.money(costMinor, currency));
    return {
      title: format.dayHeading(day.date),
      detail: [format.millilitres(day.volumeMl), ...costs].join(' · '),
    };
  }

  function renderRecord(record: HistoryRecord) {
    const sessionId = isPour(record) ? record.sessionId : record.id;
    const openSession = () => navigation.navigate('HistorySession', { sessionId });
    if (!isPour(record)) return <SessionRow session={record} onPress={openSession} />;
    return <CustomerPourRow pour={record} time={format.time(record.at)} onPress={openSession} />;
  }

  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        query={query}
        onRefresh={() => discardOlderPages(queryOptions.queryKey)}
        header={
          <>
            <SegmentedControl
              options={KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
              value={kind}
              onChange={setKind}
            />
            <HistoryFilterChips filters={filters} onChange={setFilters} />
          </>
        }
        sections={{
          getKey: (record) => record.day.date,
          getHeader: (_date, [newestRecord]) => getDayHeader(newestRecord),
        }}
        renderItem={renderRecord}
        empty={
          venue || range ? (
            <NoResults
              filters={[venue?.name, range && format.dateRange(range)]}
              onClear={() => setFilters({})}
            />
          ) : (
            <EmptyState
              illustration={<GlassIcon fillLevel={0.1} size={48} />}
              title={t(`empty.${kind}`)}
              message={t('empty.message')}
            >
              <Button label={t('empty.action')} onPress={() => openTab('Discover')} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
