import { useInfiniteQuery } from '@tanstack/react-query';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { Avatar } from '../../components/Avatar';
import { TextField } from '../../components/form/TextField';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { Text } from '../../components/Text';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMembership } from '../../hooks/useMembership';
import { createCardSearchQuery } from '../../services/cards';
import { useOpenSession } from '../../services/sessions';

const MAX_RESULT_COUNT = 5;
const MAX_SEARCH_LENGTH = 100;

export function OpenSessionSheet(sheet: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation('sessions');
  return (
    <Sheet {...sheet} title={t('opening.title')} subtitle={t('opening.message')}>
      <CardSearch onOpened={sheet.onClose} />
    </Sheet>
  );
}

function CardSearch({ onOpened }: { onOpened: () => void }) {
  const { t } = useTranslation(['sessions', 'cards']);
  const { venue } = useMembership();
  const format = useFormat();
  const { showSuccess } = useFeedback();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const query = useInfiniteQuery(
    createCardSearchQuery(venue.id, { query: useDebouncedValue(searchText), status: 'active' }),
  );
  const opening = useOpenSession(venue.id);
  const cards = query.data?.pages[0]?.items ?? [];

  function handleOpened() {
    showSuccess(t('opening.success'));
    onOpened();
  }

  return (
    <>
      <TextField
        label={t('opening.search')}
        icon={SearchNormal1}
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        returnKeyType="search"
        value={searchText}
        onChangeText={setSearchText}
      />
      {opening.error && <Notice tone="danger" message={getErrorMessage(opening.error)} />}
      <QueryBoundary query={query}>
        {() => (
          <>
            <RowGroup onSurface>
              {cards.slice(0, MAX_RESULT_COUNT).map((card) => (
                <ListRow
                  key={card.id}
                  leading={<Avatar name={card.holder?.displayName} size={40} />}
                  title={card.holder?.displayName || t('unnamedGuest')}
                  subtitle={t(`cards:kinds.${card.kind}`, { last4: card.numberLast4 })}
                  value={format.money(card.balanceMinor, venue.currency)}
                  disabled={!isOnline || opening.isPending}
                  onPress={() => opening.mutate(card.id, { onSuccess: handleOpened })}
                />
              ))}
            </RowGroup>
            {cards.length === 0 && <Notice tone="neutral" message={t('opening.noCards')} />}
            {cards.length > MAX_RESULT_COUNT && (
              <Text variant="secondary">{t('opening.more')}</Text>
            )}
          </>
        )}
      </QueryBoundary>
    </>
  );
}
