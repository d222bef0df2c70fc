import { useInfiniteQuery } from '@tanstack/react-query';
import Personalcard from 'iconsax-react-nativejs/dist/esm/Personalcard';
import ScanBarcode from 'iconsax-react-nativejs/dist/esm/ScanBarcode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { SearchField } from '../../components/form/SearchField';
import type { ListSections } from '../../components/list/listEntries';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { NoResults } from '../../components/states/NoResults';
import { toCalendarDate } from '../../domain/dates';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import {
  createAgeVerificationsQuery,
  type StaffAgeVerification,
  type VerificationFilter,
} from '../../services/ageVerifications';
import { VerificationRow } from './VerificationRow';

const TABS: VerificationFilter[] = ['pending', 'decided'];
const POLLING_INTERVAL_MS = 10_000;

export function AgeVerificationsScreen() {
  const { t } = useTranslation('ageVerifications');
  const { venue } = useMembership();
  const format = useFormat(venue.timezone);
  const openTab = useOpenTab();
  const [tab, setTab] = useState<VerificationFilter>('pending');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const pollingInterval = usePollingInterval(POLLING_INTERVAL_MS);
  const query = useInfiniteQuery({
    ...createAgeVerificationsQuery(venue.id, tab, search),
    refetchInterval: tab === 'pending' && pollingInterval,
  });

  const daySections: ListSections<StaffAgeVerification> = {
    getKey: ({ createdAt }) => toCalendarDate(createdAt, venue.timezone),
    getHeader: (_key, [first]) => ({ title: format.dayHeading(first.createdAt) }),
  };

  return (
    <Screen title={t('title')} subtitle={venue.name} scroll={false}>
      <PagedList
        query={query}
        sections={tab === 'decided' ? daySections : undefined}
        renderItem={(verification) => <VerificationRow verification={verification} />}
        header={
          <>
            <SegmentedControl
              options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
            <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
          </>
        }
        empty={
          search ? (
            <NoResults filters={[search, t(`tabs.${tab}`)]} onClear={() => setSearchText('')} />
          ) : (
            <EmptyState
              icon={Personalcard}
              title={t(`empty.${tab}.title`)}
              message={t(`empty.${tab}.message`)}
            >
              <Button
                icon={ScanBarcode}
                label={t('empty.action')}
                onPress={() => openTab('Scan')}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
