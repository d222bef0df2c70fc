import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormAmountField, FormChoiceField, FormTextField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { createAmountRule, createChoiceRule, reasonRule } from '../../../domain/fieldRules';
import { useForm } from '../../../hooks/useForm';
import { useAdjustCard } from '../../../services/cards';
import { useCardLabels } from '../useCardLabels';
import type { CardSheetProps } from './cardSheet';

// A choice instead of a sign, because the numeric keypads of iOS have no minus key.
const DIRECTIONS = ['add', 'deduct'] as const;

const schema = object({
  direction: createChoiceRule(DIRECTIONS),
  amountMinor: createAmountRule(),
  reason: reasonRule,
});

export function AdjustSheet({ card, ...sheet }: CardSheetProps) {
  const { t } = useTranslation(['cards', 'common']);
  const { formatMoney } = useCardLabels();
  const adjust = useAdjustCard(card.id);
  const form = useForm({
    initialValues: { direction: 'add', amountMinor: '', reason: '' },
    schema,
    onSubmit: ({ direction, amountMinor, reason }, { idempotencyKey }) =>
      adjust.mutateAsync({
        amountMinor: direction === 'add' ? amountMinor : -amountMinor,
        reason,
        idempotencyKey,
      }),
    successMessage: t('adjust.success'),
    onSuccess: sheet.onClose,
  });

  return (
    <FormSheet {...sheet} form={form} title={t('adjust.title')} submitLabel={t('adjust.submit')}>
      <FormChoiceField
        form={form}
        name="direction"
        label={t('adjust.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`adjust.${value}`) }))}
      />
      <FormAmountField
        form={form}
        name="amountMinor"
        label={t('amount')}
        currency={card.venue.currency}
        hint={
          form.values.direction === 'add'
            ? t('adjust.addHint')
            : t('adjust.available', { amount: formatMoney(card.availableMinor) })
        }
      />
      <FormTextField
        form={form}
        name="reason"
        label={t('common:reason')}
        placeholder={t('adjust.reasonPlaceholder')}
      />
    </FormSheet>
  );
}
