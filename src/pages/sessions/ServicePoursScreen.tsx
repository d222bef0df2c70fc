import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import Broom from 'iconsax-react-nativejs/dist/esm/Broom';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/list/ListRow';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { SkeletonCard } from '../../components/states/Skeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import {
  createServicePourTotalsQuery,
  createVenuePoursQuery,
  type VenuePour,
} from '../../services/pours';
import { getHolderLabel } from './holderLabel';
import { PURPOSE_ICONS } from './servicePurposes';
import { ServiceTotals } from './ServiceTotals';
import { useDaySections } from './useDaySections';

const PERIODS = [
  ['today', 1],
  ['week', 7],
  ['month', 30],
] as const;

export function ServicePoursScreen() {
  const { t } = useTranslation('sessions');
  const navigation = useAppNavigation();
  const { venue } = useMembership();
  const [filter, setFilter] = useState<{ dayCount: number; serviceUserId?: string }>({
    dayCount: 7,
  });
  const { dayCount, serviceUserId } = filter;
  const totalsQuery = useQuery(createServicePourTotalsQuery(venue.id, dayCount));
  const poursQuery = useInfiniteQuery(
    createVenuePoursQuery(venue.id, { kind: 'service', ...filter }),
  );
  const sections = useDaySections((pour: VenuePour) => pour.at);

  const header = (
    <>
      <SegmentedControl
        options={PERIODS.map(([name, value]) => ({ value, label: t(`service.periods.${name}`) }))}
        value={dayCount}
        onChange={(value) => setFilter({ dayCount: value })}
      />
      {/* When both requests fail, the list shows the one error. */}
      {!(totalsQuery.isLoadingError && poursQuery.isLoadingError) && (
        <QueryBoundary
          query={totalsQuery}
          banner={false}
          skeleton={<SkeletonCard height={120} columnCount={3} />}
        >
          {({ items }) =>
            items.length > 0 && (
              <ServiceTotals
                people={items}
                selectedUserId={serviceUserId}
                onSelect={(userId) => setFilter({ dayCount, serviceUserId: userId })}
              />
            )
          }
        </QueryBoundary>
      )}
    </>
  );

  return (
    <Screen title={t('service.title')} subtitle={venue.name} scroll={false}>
      <PagedList
        query={poursQuery}
        onRefresh={totalsQuery.refetch}
        header={header}
        sections={sections}
        renderItem={(pour) => <ServicePourRow pour={pour} />}
        empty={
          <EmptyState
            icon={Broom}
            title={t('service.emptyTitle')}
            message={t('service.emptyMessage')}
          >
            <Button
              variant="secondary"
              label={t('service.cards')}
              onPress={() => navigation.navigate('ServiceCards', undefined, { pop: true })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

function ServicePourRow({ pour }: { pour: VenuePour }) {
  const { t } = useTranslation(['cards', 'kegs']);
  const format = useFormat(pour.venue.timezone);
  const purpose = pour.servicePurpose ?? 'tasting';
  const tap = t('kegs:tapNumber', { number: pour.tapNumber });

  return (
    <ListRow
      icon={PURPOSE_ICONS[purpose]}
      tone="neutral"
      title={`${t(`purposes.${purpose}`)} · ${purpose === 'cleaning' ? tap : pour.product.name}`}
      subtitle={getHolderLabel(pour)}
      value={format.volume(pour.volumeMl)}
      detail={format.time(pour.at)}
    />
  );
}
