import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import Gift from 'iconsax-react-nativejs/dist/esm/Gift';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import Receipt2 from 'iconsax-react-nativejs/dist/esm/Receipt2';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/list/PagedList';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { hasUsableData, QueryFallback } from '../../components/states/QueryBoundary';
import { SkeletonCard, SkeletonRows } from '../../components/states/Skeleton';
import { TransactionRow } from '../../components/TransactionRow';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { discardOlderPages } from '../../services/appendOnlyQuery';
import { createMyCardQuery, createMyTransactionsQuery } from '../../services/wallet';
import { CardActions } from './CardActions';
import { CardTile } from './CardTile';

const skeleton = (
  <>
    <SkeletonCard height={196} />
    <SkeletonCard height={88} columnCount={2} />
    <SkeletonRows rowCount={4} />
  </>
);

export function MyCardScreen() {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { cardId } = useRouteParams('MyCard');
  const cardQuery = useQuery(createMyCardQuery(cardId));
  const transactionsOptions = createMyTransactionsQuery(cardId);
  const transactionsQuery = useInfiniteQuery(transactionsOptions);
  useRefetchOnFocus(cardQuery);

  if (!hasUsableData(cardQuery)) {
    return (
      <Screen title={t('card')}>
        <QueryFallback query={cardQuery} skeleton={skeleton} />
      </Screen>
    );
  }

  const card = cardQuery.data;
  const { venue } = card;
  const complimentaryAmount = format.money(card.complimentaryMinor, venue.currency);
  return (
    <Screen title={venue.name} subtitle={venue.city} scroll={false}>
      <PagedList
        query={transactionsQuery}
        onRefresh={() =>
          Promise.all([cardQuery.refetch(), discardOlderPages(transactionsOptions.queryKey)])
        }
        banner={false}
        header={
          <>
            <OfflineBanner query={transactionsQuery.data ? transactionsQuery : cardQuery} />
            <CardTile card={card} showVenue={false} />
            {card.status === 'blocked' && (
              <Notice icon={Lock} message={t('blockedNotice', { venue: venue.name })} />
            )}
            {card.complimentaryMinor > 0 && (
              <Notice
                tone="success"
                icon={Gift}
                message={t('complimentary', { amount: complimentaryAmount })}
              />
            )}
            <CardActions card={card} />
            <SectionHeader title={t('transactions')} detail={venue.currency} />
          </>
        }
        renderItem={(transaction) => {
          const sessionId = transaction.pour?.sessionId;
          return (
            <TransactionRow
              transaction={transaction}
              onPress={
                sessionId ? () => navigation.navigate('HistorySession', { sessionId }) : undefined
              }
            />
          );
        }}
        empty={
          <EmptyState
            icon={Receipt2}
            title={t('noTransactions.title')}
            message={t('noTransactions.message')}
          />
        }
      />
    </Screen>
  );
}
