import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/list/RowGroup';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMembership } from '../../../hooks/useMembership';
import { useSheetSelection } from '../../../hooks/useSheetSelection';
import type { CardListItem } from '../../../services/cards';
import { useOpenSession } from '../../../services/sessions';
import { CardRow } from '../CardRow';
import { CardPicker } from './CardPicker';

export function OpenSessionFlow() {
  const { t } = useTranslation('cards');
  const navigation = useAppNavigation();
  const { item: selectedCard, select, sheetProps } = useSheetSelection<CardListItem>();
  const openSession = useOpenSession(useMembership().venue.id);

  async function openSessionFor(cardId: string) {
    await openSession.mutateAsync(cardId);
    navigation.goBack();
  }

  return (
    <>
      <CardPicker
        paused={sheetProps.visible}
        onSelect={select}
        title={t('session.select')}
        subtitle={t('session.selectHint')}
        filters={{ status: 'active' }}
      />
      {selectedCard && (
        <ConfirmSheet
          {...sheetProps}
          title={t('session.openTitle')}
          message={t('session.openMessage')}
          confirmLabel={t('session.open')}
          successMessage={t('session.opened')}
          onConfirm={() => openSessionFor(selectedCard.id)}
        >
          <RowGroup onSurface>
            <CardRow card={selectedCard} />
          </RowGroup>
        </ConfirmSheet>
      )}
    </>
  );
}
