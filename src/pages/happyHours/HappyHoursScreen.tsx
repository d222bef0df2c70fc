import { useInfiniteQuery } from '@tanstack/react-query';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import DiscountShape from 'iconsax-react-nativejs/dist/esm/DiscountShape';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/list/PagedList';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { EmptyState } from '../../components/states/EmptyState';
import { SkeletonCard } from '../../components/states/Skeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useMembership';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import {
  createHappyHoursQuery,
  useDeleteHappyHour,
  type HappyHour,
} from '../../services/happyHours';
import { HappyHourCard } from './HappyHourCard';

const POLLING_INTERVAL_MS = 60_000;

export function HappyHoursScreen() {
  const { t } = useTranslation(['happyHours', 'common']);
  const { venue } = useMembership();
  const navigation = useAppNavigation();
  const refetchInterval = usePollingInterval(POLLING_INTERVAL_MS);
  const query = useInfiniteQuery({ ...createHappyHoursQuery(venue.id), refetchInterval });
  const deleteHappyHour = useDeleteHappyHour();
  const [deletionTarget, setDeletionTarget] = useState<HappyHour>();
  const addButton = {
    label: t('add'),
    write: true,
    onPress: () => navigation.navigate('HappyHourForm'),
  };
  const canOverlap = (query.data?.pages[0]?.items.length ?? 0) > 1;

  return (
    <Screen
      title={t('title')}
      subtitle={venue.name}
      right={<IconButton icon={Add} size={24} variant="primary" {...addButton} />}
      scroll={false}
    >
      <PagedList
        query={query}
        variant="cards"
        renderItem={(happyHour) => (
          <HappyHourCard happyHour={happyHour} onDelete={() => setDeletionTarget(happyHour)} />
        )}
        skeleton={[1, 2].map((key) => (
          <SkeletonCard key={key} height={128} />
        ))}
        footer={canOverlap && <Notice tone="neutral" message={t('overlapNote')} />}
        empty={
          <EmptyState icon={DiscountShape} title={t('empty.title')} message={t('empty.message')}>
            <Button {...addButton} />
          </EmptyState>
        }
      />
      <ConfirmSheet
        visible={deletionTarget !== undefined}
        onClose={() => setDeletionTarget(undefined)}
        title={t('delete.title', { name: deletionTarget?.name })}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={() => deletionTarget && deleteHappyHour.mutateAsync(deletionTarget.id)}
        successMessage={t('delete.done')}
        destructive
      />
    </Screen>
  );
}
