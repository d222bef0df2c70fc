import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Screen } from '../../components/Screen';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { SkeletonCard, SkeletonRows } from '../../components/states/Skeleton';
import { useDevice } from '../../device/DeviceContext';
import { useFormat } from '../../hooks/useFormat';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { createHistoryQuery } from '../../services/history';
import { myCardsQuery } from '../../services/wallet';
import { BalanceTile } from './BalanceTile';
import { LAST_POUR_COUNT, LastPours } from './LastPours';
import { NoCards } from './NoCards';
import { Shortcuts } from './Shortcuts';
import { useOfflinePrefetch } from './useOfflinePrefetch';

const skeleton = (
  <>
    <SkeletonCard height={196} />
    <SkeletonCard height={88} columnCount={3} />
    <SkeletonRows rowCount={LAST_POUR_COUNT} />
  </>
);

export function HomeScreen() {
  const { t } = useTranslation('home');
  const format = useFormat();
  const { localization } = useDevice();
  const { displayName } = useProfile();
  // These are the queries of My cards and History, so both work offline even if never opened.
  const cardsQuery = useInfiniteQuery(myCardsQuery);
  const poursQuery = useInfiniteQuery(createHistoryQuery(localization, 'pours'));
  useOfflinePrefetch(cardsQuery.isFetchedAfterMount ? cardsQuery.data?.pages[0]?.items : undefined);
  const today = useToday();
  const [firstName] = displayName.split(' ');

  return (
    <Screen
      title={firstName ? t('greeting', { name: firstName }) : t('greetingWithoutName')}
      subtitle={format.longDate(today)}
      left={<Avatar name={displayName} />}
      onRefresh={() => Promise.all([cardsQuery.refetch(), poursQuery.refetch()])}
    >
      <QueryBoundary query={cardsQuery} skeleton={skeleton}>
        {({ pages }) => {
          const totals = pages[0]?.totals ?? [];
          const hasCards = totals.length > 0;
          return (
            <>
              <BalanceTile totals={totals} />
              {hasCards ? <Shortcuts /> : <NoCards />}
              <LastPours query={poursQuery} hasCards={hasCards} />
            </>
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
