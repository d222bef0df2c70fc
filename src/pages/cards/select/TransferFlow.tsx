import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormSheet } from '../../../components/form/FormSheet';
import { RowGroup } from '../../../components/list/RowGroup';
import { createAmountRule } from '../../../domain/fieldRules';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useForm } from '../../../hooks/useForm';
import { useFormat } from '../../../hooks/useFormat';
import { useSheetSelection } from '../../../hooks/useSheetSelection';
import { useTransferBalance, type CardListItem, type StaffCard } from '../../../services/cards';
import { CardRow } from '../CardRow';
import { parseAmountUpTo, type CardSheetProps } from '../sheets/cardSheet';
import { LargeAmountField } from '../sheets/LargeAmountField';
import { useCardLabels } from '../useCardLabels';
import { CardPicker } from './CardPicker';

function TransferSheet({ card, target, ...sheet }: CardSheetProps & { target: CardListItem }) {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const { formatMoney } = useCardLabels();
  const navigation = useAppNavigation();
  const transfer = useTransferBalance(card.id);
  const form = useForm({
    initialValues: { amountMinor: format.amountInput(card.availableMinor) },
    schema: object({ amountMinor: createAmountRule({ max: card.availableMinor }) }),
    onSubmit: ({ amountMinor }, { idempotencyKey }) =>
      transfer.mutateAsync({ targetCardId: target.id, amountMinor, idempotencyKey }),
    successMessage: (_card, values) =>
      t('transfer.success', { amount: formatMoney(values.amountMinor) }),
    onSuccess() {
      sheet.onClose();
      navigation.goBack();
    },
  });
  const amountMinor = parseAmountUpTo(form.values.amountMinor, card.availableMinor);

  return (
    <FormSheet
      {...sheet}
      form={form}
      confirmDiscard={false}
      title={t('transfer.select')}
      submitLabel={
        amountMinor
          ? t('transfer.submit', { amount: formatMoney(amountMinor) })
          : t('transfer.action')
      }
    >
      <RowGroup onSurface>
        <CardRow card={target} />
      </RowGroup>
      <LargeAmountField
        form={form}
        hint={t('adjust.available', { amount: formatMoney(card.availableMinor) })}
      />
    </FormSheet>
  );
}

export function TransferFlow({ source }: { source: StaffCard }) {
  const { t } = useTranslation('cards');
  const { getCardName } = useCardLabels();
  const { item: selectedCard, select, sheetProps } = useSheetSelection<CardListItem>();

  return (
    <>
      <CardPicker
        paused={sheetProps.visible}
        onSelect={select}
        title={t('transfer.select')}
        subtitle={t('transfer.source', { card: getCardName(source) })}
        filters={{ status: 'active' }}
        isSelectable={(card) => card.id !== source.id && card.kind !== 'service'}
      />
      {selectedCard && (
        <TransferSheet key={selectedCard.id} {...sheetProps} card={source} target={selectedCard} />
      )}
    </>
  );
}
