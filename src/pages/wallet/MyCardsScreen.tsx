import { useInfiniteQuery } from '@tanstack/react-query';
import CardAdd from 'iconsax-react-nativejs/dist/esm/CardAdd';
import Cards from 'iconsax-react-nativejs/dist/esm/Cards';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { SkeletonCard } from '../../components/states/Skeleton';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useOptionalMembership } from '../../hooks/useMembership';
import { myCardsQuery } from '../../services/wallet';
import { CardTile } from './CardTile';

export function MyCardsScreen() {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const hasCodeTab = useOptionalMembership() === undefined;
  const query = useInfiniteQuery(myCardsQuery);
  const totals = query.data?.pages[0]?.totals ?? [];

  return (
    <Screen
      title={t('title')}
      subtitle={totals.map((total) => format.money(total.balanceMinor, total.currency)).join(' · ')}
      scroll={false}
      footer={
        <Button
          icon={CardAdd}
          label={t('link.action')}
          write
          onPress={() => navigation.navigate('LinkCard')}
        />
      }
    >
      <PagedList
        query={query}
        variant="cards"
        renderItem={(card) => (
          <CardTile
            card={card}
            onPress={() => navigation.navigate('MyCard', { cardId: card.id })}
          />
        )}
        skeleton={
          <>
            <SkeletonCard height={196} />
            <SkeletonCard height={196} />
          </>
        }
        empty={
          <EmptyState icon={Cards} title={t('empty')}>
            {hasCodeTab && (
              <Button
                variant="secondary"
                label={t('showCode')}
                onPress={() => openTab('VirtualCard')}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
