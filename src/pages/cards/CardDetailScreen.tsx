import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { hasUsableData, QueryFallback } from '../../components/states/QueryBoundary';
import { SkeletonCard, SkeletonRows } from '../../components/states/Skeleton';
import { TransactionRow } from '../../components/TransactionRow';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { CardOverview } from './detail/CardOverview';
import { NoTransactions } from './detail/NoTransactions';
import { useCardDetail } from './detail/useCardDetail';
import { CardSheets } from './sheets/CardSheets';
import { useCardLabels } from './useCardLabels';

const skeleton = (
  <>
    <SkeletonCard height={196} />
    <SkeletonCard height={88} columnCount={4} />
    <SkeletonRows rowCount={4} />
  </>
);

export function CardDetailScreen() {
  const { t } = useTranslation('cards');
  const { cardId } = useRouteParams('CardDetail');
  const navigation = useAppNavigation();
  const { getCardName, getHolderName, getStatusBadge } = useCardLabels();
  const { cardQuery, transactionsQuery, openSheet, sheets } = useCardDetail(cardId);

  if (!hasUsableData(cardQuery)) {
    return (
      <Screen title={t('detail.title')}>
        <QueryFallback query={cardQuery} skeleton={skeleton} />
      </Screen>
    );
  }

  const card = cardQuery.data;
  const [cardName, holderName] = [getCardName(card), getHolderName(card)];

  return (
    <Screen
      title={card.holder ? holderName : cardName}
      subtitle={card.holder ? cardName : holderName}
      right={<Badge {...getStatusBadge(card)} />}
      scroll={false}
    >
      <PagedList
        query={transactionsQuery}
        onRefresh={cardQuery.refetch}
        banner={false}
        header={
          <>
            <OfflineBanner query={cardQuery} />
            <CardOverview card={card} onOpenSheet={openSheet} />
            <SectionHeader title={t('transactions.title')} />
          </>
        }
        renderItem={(transaction) => {
          const sessionId = transaction.pour?.sessionId;
          return (
            <TransactionRow
              transaction={transaction}
              timeZone={card.venue.timezone}
              onPress={
                sessionId ? () => navigation.navigate('SessionDetail', { sessionId }) : undefined
              }
            />
          );
        }}
        empty={<NoTransactions isServiceCard={card.kind === 'service'} />}
      />
      {sheets && <CardSheets key={sheets.card.id} {...sheets} />}
    </Screen>
  );
}
