import { useInfiniteQuery } from '@tanstack/react-query';
import Discover from 'iconsax-react-nativejs/dist/esm/Discover';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { QueryList } from '../../components/list/QueryList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { SkeletonCard } from '../../components/states/Skeleton';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useOptionalMembership } from '../../hooks/useMembership';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { ownAgeVerificationsQuery } from '../../services/ageVerifications';
import { groupByVenue } from './groupByVenue';
import { VenueAgeCard } from './VenueAgeCard';

const POLLING_INTERVAL_MS = 10_000;
const SKELETON_CARD_HEIGHT = 126;

export function AgeChecksScreen() {
  const { t } = useTranslation('ageChecks');
  const openTab = useOpenTab();
  const hasDiscoverTab = useOptionalMembership() === undefined;
  const query = useInfiniteQuery({
    ...ownAgeVerificationsQuery,
    refetchInterval: usePollingInterval(POLLING_INTERVAL_MS),
  });
  const verifications = query.data?.pages.flatMap((page) => page.items);

  return (
    <Screen title={t('title')} subtitle={t('subtitle')} scroll={false}>
      <QueryList
        variant="cards"
        query={query}
        items={verifications && groupByVenue(verifications)}
        renderItem={(checks) => <VenueAgeCard checks={checks} />}
        onEndReached={query.hasNextPage ? () => void query.fetchNextPage() : undefined}
        skeleton={
          <>
            <SkeletonCard height={SKELETON_CARD_HEIGHT} />
            <SkeletonCard height={SKELETON_CARD_HEIGHT} />
          </>
        }
        empty={
          <EmptyState icon={ShieldTick} title={t('empty.title')} message={t('empty.message')}>
            {hasDiscoverTab && (
              <Button
                icon={Discover}
                label={t('empty.action')}
                onPress={() => openTab('Discover')}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
