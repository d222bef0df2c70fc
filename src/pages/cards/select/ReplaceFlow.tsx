import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { useSheetSelection } from '../../../hooks/useSheetSelection';
import { useReplaceCard, type CardListItem, type StaffCard } from '../../../services/cards';
import { useCardLabels } from '../useCardLabels';
import { CardPicker } from './CardPicker';

export function ReplaceFlow({ source }: { source: StaffCard }) {
  const { t } = useTranslation('cards');
  const { formatMoney, getCardName } = useCardLabels();
  const navigation = useAppNavigation();
  const { item: selectedCard, select, sheetProps } = useSheetSelection<CardListItem>();
  const { getKey } = useIdempotencyKey();
  const replace = useReplaceCard(source.id);

  async function replaceWith(targetCardId: string) {
    await replace.mutateAsync({ targetCardId, idempotencyKey: getKey(targetCardId) });
    navigation.popTo('CardDetail', { cardId: targetCardId });
  }

  return (
    <>
      <CardPicker
        paused={sheetProps.visible}
        onSelect={select}
        title={t('replace.select')}
        subtitle={t('replace.source', { card: getCardName(source) })}
        filters={{ kind: 'physical', status: 'active', linked: false }}
        isSelectable={(card) => card.id !== source.id && card.balanceMinor === 0}
      />
      {selectedCard && (
        <ConfirmSheet
          {...sheetProps}
          destructive
          title={t('replace.title')}
          message={t('replace.message', {
            oldLast4: source.numberLast4,
            newLast4: selectedCard.numberLast4,
            amount: formatMoney(source.balanceMinor),
          })}
          confirmLabel={t('replace.title')}
          successMessage={t('replace.success')}
          onConfirm={() => replaceWith(selectedCard.id)}
        />
      )}
    </>
  );
}
