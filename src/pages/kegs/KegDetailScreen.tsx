import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/Screen';
import { hasUsableData, QueryBoundary, QueryFallback } from '../../components/states/QueryBoundary';
import { SkeletonCard, SkeletonRows } from '../../components/states/Skeleton';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { createKegCorrectionsQuery, createKegQuery } from '../../services/kegs';
import { CorrectionRow } from './CorrectionRow';
import { KegOverview } from './KegOverview';
import { useKegDateText } from './useKegDateText';

const skeleton = (
  <>
    <SkeletonCard height={140} />
    <SkeletonCard height={90} columnCount={4} />
    <SkeletonCard height={260} />
  </>
);

export function KegDetailScreen() {
  const { t } = useTranslation('kegs');
  const { kegId } = useRouteParams('KegDetail');
  const getDateText = useKegDateText();
  const kegQuery = useQuery(createKegQuery(kegId));
  const correctionsQuery = useInfiniteQuery(createKegCorrectionsQuery(kegId));

  if (!hasUsableData(kegQuery)) {
    return (
      <Screen title={t('detail.title')}>
        <QueryFallback query={kegQuery} skeleton={skeleton} />
      </Screen>
    );
  }
  return (
    <Screen title={kegQuery.data.product.name} subtitle={getDateText(kegQuery.data)} scroll={false}>
      <PagedList
        query={correctionsQuery}
        onRefresh={kegQuery.refetch}
        banner={false}
        header={
          <QueryBoundary query={kegQuery}>{(keg) => <KegOverview keg={keg} />}</QueryBoundary>
        }
        skeleton={<SkeletonRows rowCount={1} />}
        sections={{ getKey: () => 'history', getHeader: () => ({ title: t('history.title') }) }}
        renderItem={(correction) => <CorrectionRow correction={correction} />}
        empty={null}
      />
    </Screen>
  );
}
