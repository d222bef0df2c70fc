import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { object } from 'yup';

import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { FormSheet } from '../../../components/form/FormSheet';
import { createAmountRule, createChoiceRule } from '../../../domain/fieldRules';
import { useForm } from '../../../hooks/useForm';
import { useFormat } from '../../../hooks/useFormat';
import { useLoadCard } from '../../../services/cards';
import { useCardLabels } from '../useCardLabels';
import { parseAmountUpTo, type CardSheetProps } from './cardSheet';
import { LargeAmountField } from './LargeAmountField';
import { PaymentMethodField } from './PaymentMethodField';

const MAX_LOAD_MINOR = 100_000;
const PRESETS_MINOR = [2_000, 5_000, 10_000, 20_000];
const PAYMENT_METHODS = ['cash', 'bank_card', 'complimentary'] as const;

const schema = object({
  amountMinor: createAmountRule({ max: MAX_LOAD_MINOR }),
  paymentMethod: createChoiceRule(PAYMENT_METHODS),
});

export function LoadSheet({ card, ...sheet }: CardSheetProps) {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const { formatMoney } = useCardLabels();
  const load = useLoadCard(card.id);
  const form = useForm({
    initialValues: { amountMinor: '', paymentMethod: 'cash' as const },
    schema,
    onSubmit: (values, { idempotencyKey }) => load.mutateAsync({ ...values, idempotencyKey }),
    successMessage: (_card, values) =>
      t('load.success', { amount: formatMoney(values.amountMinor) }),
    onSuccess: sheet.onClose,
  });
  const amountMinor = parseAmountUpTo(form.values.amountMinor, MAX_LOAD_MINOR);

  function selectPreset(presetMinor: number) {
    Keyboard.dismiss();
    void form.setFieldValue('amountMinor', format.amountInput(presetMinor));
  }

  return (
    <FormSheet
      {...sheet}
      form={form}
      confirmDiscard={false}
      title={t('load.title')}
      submitLabel={
        amountMinor ? t('load.submit', { amount: formatMoney(amountMinor) }) : t('load.title')
      }
    >
      <LargeAmountField
        form={form}
        hint={t(amountMinor ? 'newBalance' : 'load.currentBalance', {
          amount: formatMoney(card.balanceMinor + (amountMinor ?? 0)),
        })}
      />
      <ChoiceGroup
        accessibilityLabel={t('load.presets')}
        options={PRESETS_MINOR.map((value) => ({
          value,
          label: format.amount(value, { rounded: true }),
        }))}
        value={amountMinor}
        onChange={selectPreset}
      />
      <PaymentMethodField form={form} label={t('load.paidBy')} methods={PAYMENT_METHODS} />
    </FormSheet>
  );
}
