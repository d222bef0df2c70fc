import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/ApiError';
import { Avatar } from '../../components/Avatar';
import { SearchField } from '../../components/form/SearchField';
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
import { getHolderLabel } from './holderLabel';

const MAX_RESULT_COUNT = 5;

export function OpenSessionSheet(sheet: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation('sessions');
  return (
    <Sheet {...sheet} title={t('opening.action')} subtitle={t('opening.message')}>
      <CardSearch onOpened={sheet.onClose} />
    </Sheet>
  );
}

function CardSearch({ onOpened }: { onOpened: () => void }) {
  const { t } = useTranslation('sessions');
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
      <View className="rounded-button border border-border">
        <SearchField label={t('opening.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      {opening.error && <Notice tone="danger" message={getErrorMessage(opening.error)} />}
      <QueryBoundary query={query}>
        {() => (
          <>
            <RowGroup onSurface>
              {cards
                .slice(0, MAX_RESULT_COUNT)
                .map(({ id, kind, holder, numberLast4, balanceMinor }) => {
                  const holderName = holder?.displayName || null;
                  return (
                    <ListRow
                      key={id}
                      leading={<Avatar name={holderName} size={40} />}
                      title={getHolderLabel({ holderName, cardLast4: numberLast4 })}
                      subtitle={t(`cardKinds.${kind}`, { last4: numberLast4 })}
                      value={format.money(balanceMinor, venue.currency)}
                      disabled={!isOnline || opening.isPending}
                      onPress={() => opening.mutate(id, { onSuccess: handleOpened })}
                    />
                  );
                })}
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
