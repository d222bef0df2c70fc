import Cards from 'iconsax-react-nativejs/dist/esm/Cards';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { CredentialLookup } from '../../../components/CredentialLookup';
import { SearchField } from '../../../components/form/SearchField';
import { PagedList } from '../../../components/list/PagedList';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { EmptyState } from '../../../components/states/EmptyState';
import { NoResults } from '../../../components/states/NoResults';
import { useMembership } from '../../../hooks/useMembership';
import { useScanCard, type CardFilters, type CardListItem } from '../../../services/cards';
import { CardRow } from '../CardRow';
import { useCardSearch } from '../useCardSearch';

const METHODS = ['scan', 'search'] as const;

interface CardSearchProps extends PropsWithChildren {
  filters: CardFilters;
  /** A listed card that fails this is disabled. The server checks a scanned one. */
  isSelectable?: (card: CardListItem) => boolean;
  onSelect: (card: CardListItem) => void;
}

/** `children` appear above the search field. */
function CardSearch({ filters, isSelectable, onSelect, children }: CardSearchProps) {
  const { t } = useTranslation('cards');
  const { text, setText, searchText, query } = useCardSearch(filters);
  return (
    <PagedList
      query={query}
      header={
        <>
          {children}
          <SearchField label={t('list.search')} value={text} onChangeText={setText} />
        </>
      }
      renderItem={(card) => (
        <CardRow
          card={card}
          disabled={isSelectable?.(card) === false}
          onPress={() => onSelect(card)}
        />
      )}
      empty={
        searchText ? (
          <NoResults filters={[searchText]} onClear={() => setText('')} />
        ) : (
          <EmptyState icon={Cards} title={t('select.empty')} />
        )
      }
    />
  );
}

interface CardPickerProps extends Omit<CardSearchProps, 'children'> {
  title: string;
  subtitle?: string;
  /** Stops scanning while the choice is being confirmed. */
  paused: boolean;
}

/** A screen on which staff choose a card by scanning it or by searching. */
export function CardPicker({ title, subtitle, paused, ...search }: CardPickerProps) {
  const { t } = useTranslation('cards');
  const { venue } = useMembership();
  const scan = useScanCard(venue.id);
  const [method, setMethod] = useState<(typeof METHODS)[number]>('scan');
  const methodControl = (
    <SegmentedControl
      options={METHODS.map((value) => ({ value, label: t(`select.${value}`) }))}
      value={method}
      onChange={setMethod}
    />
  );

  return (
    <Screen title={title} subtitle={subtitle} scroll={method === 'scan'}>
      {method === 'scan' ? (
        <>
          {methodControl}
          <CredentialLookup
            paused={paused}
            onCredential={(credential) => scan.mutateAsync(credential).then(search.onSelect)}
          />
        </>
      ) : (
        <CardSearch {...search}>{methodControl}</CardSearch>
      )}
    </Screen>
  );
}
