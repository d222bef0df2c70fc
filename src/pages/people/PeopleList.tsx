import { useInfiniteQuery } from '@tanstack/react-query';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import ScanBarcode from 'iconsax-react-nativejs/dist/esm/ScanBarcode';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { SearchField } from '../../components/form/SearchField';
import { PagedList } from '../../components/list/PagedList';
import { EmptyState } from '../../components/states/EmptyState';
import { NoResults } from '../../components/states/NoResults';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMembership } from '../../hooks/useMembership';
import { useSheetSelection } from '../../hooks/useSheetSelection';
import { createPeopleQuery, type PeopleKind, type Person } from '../../services/people';
import { PersonRow } from './PersonRow';
import { PersonSheet } from './PersonSheet';

interface PeopleListProps {
  kind: PeopleKind;
  header: ReactNode;
  footer: ReactNode;
}

export function PeopleList({ kind, header, footer }: PeopleListProps) {
  const { t } = useTranslation('people');
  const { venue } = useMembership();
  const openTab = useOpenTab();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useInfiniteQuery(createPeopleQuery(venue.id, kind, search));
  const { item: selectedPerson, select, sheetProps } = useSheetSelection<Person>();

  const userSections = {
    getKey: () => 'users',
    getHeader: () => ({ title: t('newestFirst'), detail: t('ageCheck') }),
  };

  // The staff list always holds the manager who reads it, so only users can be empty.
  const empty = search ? (
    <NoResults filters={[search, t(`tabs.${kind}`)]} onClear={() => setSearchText('')} />
  ) : (
    <EmptyState
      icon={Profile2User}
      title={t('empty.users.title')}
      message={t('empty.users.message')}
    >
      <Button icon={ScanBarcode} label={t('empty.scan')} onPress={() => openTab('Scan')} />
    </EmptyState>
  );

  return (
    <>
      <PagedList
        query={query}
        renderItem={(person) => (
          <PersonRow person={person} kind={kind} onPress={() => select(person)} />
        )}
        header={
          <>
            {header}
            <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
          </>
        }
        sections={kind === 'users' ? userSections : undefined}
        empty={empty}
        footer={footer}
      />
      {selectedPerson && <PersonSheet person={selectedPerson} {...sheetProps} />}
    </>
  );
}
