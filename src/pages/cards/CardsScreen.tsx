import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Cards from 'iconsax-react-nativejs/dist/esm/Cards';
import Scan from 'iconsax-react-nativejs/dist/esm/Scan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { SearchField } from '../../components/form/SearchField';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { NoResults } from '../../components/states/NoResults';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useMembership';
import type { CardFilters } from '../../services/cards';
import { CardRow } from './CardRow';
import { useCardSearch } from './useCardSearch';

const FILTER_NAMES = ['linked', 'unlinked', 'blocked'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

const FILTERS: Record<FilterName, CardFilters> = {
  linked: { linked: true },
  unlinked: { linked: false, kind: 'physical' },
  blocked: { status: 'blocked' },
};

export function CardsScreen() {
  const { t } = useTranslation(['cards', 'scan']);
  const { venue } = useMembership();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const [filterName, setFilterName] = useState<FilterName>();
  const { text, setText, searchText, query } = useCardSearch(filterName && FILTERS[filterName]);
  const openIssueCards = () => navigation.navigate('IssueCards');

  function clearFilters() {
    setText('');
    setFilterName(undefined);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={venue.name}
      scroll={false}
      right={
        <IconButton
          icon={Add}
          size={24}
          variant="primary"
          label={t('issue.title')}
          onPress={openIssueCards}
        />
      }
    >
      <PagedList
        query={query}
        header={
          <>
            <SearchField label={t('list.search')} value={text} onChangeText={setText} />
            <ChipRow>
              {FILTER_NAMES.map((name) => (
                <Chip
                  key={name}
                  label={t(`list.filters.${name}`)}
                  selected={name === filterName}
                  onPress={() => setFilterName(name === filterName ? undefined : name)}
                />
              ))}
            </ChipRow>
          </>
        }
        renderItem={(card) => (
          <CardRow
            card={card}
            onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
          />
        )}
        empty={
          searchText || filterName ? (
            <NoResults
              filters={[searchText, filterName && t(`list.filters.${filterName}`)]}
              onClear={clearFilters}
            />
          ) : (
            <EmptyState icon={Cards} title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
              <Button icon={Add} label={t('issue.title')} onPress={openIssueCards} />
              <Button
                variant="secondary"
                icon={Scan}
                label={t('scan:title')}
                onPress={() => openTab('Scan')}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
