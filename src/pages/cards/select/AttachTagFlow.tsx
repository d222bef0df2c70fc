import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/list/RowGroup';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSheetSelection } from '../../../hooks/useSheetSelection';
import { useAttachTag, type CardListItem } from '../../../services/cards';
import { CardRow } from '../CardRow';
import { CardPicker } from './CardPicker';

export function AttachTagFlow({ tagUid }: { tagUid: string }) {
  const { t } = useTranslation('cards');
  const navigation = useAppNavigation();
  const { item: selectedCard, select, sheetProps } = useSheetSelection<CardListItem>();
  const attachTag = useAttachTag();

  async function attachTo(cardId: string) {
    await attachTag.mutateAsync({ cardId, tagUid });
    navigation.replace('CardDetail', { cardId });
  }

  return (
    <>
      <CardPicker
        paused={sheetProps.visible}
        onSelect={select}
        title={t('tag.select')}
        filters={{ kind: 'physical' }}
      />
      {selectedCard && (
        <ConfirmSheet
          {...sheetProps}
          title={t('tag.title')}
          message={t('tag.message', { last4: selectedCard.numberLast4 })}
          confirmLabel={t('tag.confirm')}
          successMessage={t('tag.success')}
          onConfirm={() => attachTo(selectedCard.id)}
        >
          <RowGroup onSurface>
            <CardRow card={selectedCard} />
          </RowGroup>
        </ConfirmSheet>
      )}
    </>
  );
}
