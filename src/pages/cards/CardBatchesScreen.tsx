import { useInfiniteQuery } from '@tanstack/react-query';
import Card from 'iconsax-react-nativejs/dist/esm/Card';
import Cards from 'iconsax-react-nativejs/dist/esm/Cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/list/ListRow';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/sheets/Sheet';
import { EmptyState } from '../../components/states/EmptyState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { createCardBatchesQuery, useExportCardBatch, type CardBatch } from '../../services/cards';
import { ShareButtons } from './issuing/ShareButtons';

export function CardBatchesScreen() {
  const { t } = useTranslation('cards');
  const { venue } = useMembership();
  const format = useFormat(venue.timezone);
  const navigation = useAppNavigation();
  const query = useInfiniteQuery(createCardBatchesQuery(venue.id));
  const exportBatch = useExportCardBatch();
  const [selectedBatch, setSelectedBatch] = useState<CardBatch>();
  const getTitle = ({ cardCount, firstCardLast4 }: CardBatch) =>
    t('batches.name', { count: cardCount, last4: firstCardLast4 });

  return (
    <Screen title={t('batches.title')} subtitle={t('batches.rowHint')} scroll={false}>
      <PagedList
        query={query}
        renderItem={(batch) => (
          <ListRow
            icon={batch.cardCount === 1 ? Card : Cards}
            title={getTitle(batch)}
            subtitle={format.dateTime(batch.createdAt)}
            onPress={() => setSelectedBatch(batch)}
          />
        )}
        empty={
          <EmptyState icon={Cards} title={t('batches.emptyTitle')}>
            <Button label={t('issue.title')} onPress={() => navigation.popTo('IssueCards')} />
          </EmptyState>
        }
      />
      <Sheet
        visible={selectedBatch !== undefined}
        onClose={() => setSelectedBatch(undefined)}
        title={selectedBatch ? getTitle(selectedBatch) : ''}
        subtitle={t('batches.audited')}
        footer={
          selectedBatch && (
            <ShareButtons write getBatch={() => exportBatch.mutateAsync(selectedBatch.id)} />
          )
        }
      />
    </Screen>
  );
}
