import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormSheet } from '../../../components/form/FormSheet';
import { Notice } from '../../../components/Notice';
import { createAmountRule, createChoiceRule } from '../../../domain/fieldRules';
import { useForm } from '../../../hooks/useForm';
import { useFormat } from '../../../hooks/useFormat';
import { useRefundCard } from '../../../services/cards';
import { useCardLabels } from '../useCardLabels';
import { parseAmountUpTo, REFUND_METHODS, type CardSheetProps } from './cardSheet';
import { LargeAmountField } from './LargeAmountField';
import { PaymentMethodField } from './PaymentMethodField';

export function RefundSheet({ card, ...sheet }: CardSheetProps) {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const { formatMoney } = useCardLabels();
  const refund = useRefundCard(card.id);
  const form = useForm({
    initialValues: {
      amountMinor: format.amountInput(card.refundableMinor),
      paymentMethod: 'cash' as const,
    },
    schema: object({
      amountMinor: createAmountRule({ max: card.refundableMinor }),
      paymentMethod: createChoiceRule(REFUND_METHODS),
    }),
    onSubmit: (values, { idempotencyKey }) => refund.mutateAsync({ ...values, idempotencyKey }),
    successMessage: (_card, values) =>
      t('refund.success', { amount: formatMoney(values.amountMinor) }),
    onSuccess: sheet.onClose,
  });
  const amountMinor = parseAmountUpTo(form.values.amountMinor, card.refundableMinor);

  return (
    <FormSheet
      {...sheet}
      form={form}
      confirmDiscard={false}
      title={t('refund.title')}
      submitLabel={
        amountMinor ? t('refund.submit', { amount: formatMoney(amountMinor) }) : t('refund.action')
      }
    >
      <LargeAmountField
        form={form}
        hint={t('refund.limit', { amount: formatMoney(card.refundableMinor) })}
      />
      {card.status === 'blocked' && <Notice message={t('refund.blocked')} />}
      {card.complimentaryMinor > 0 && (
        <Notice
          tone="neutral"
          message={t('refund.complimentary', { amount: formatMoney(card.complimentaryMinor) })}
        />
      )}
      <PaymentMethodField form={form} label={t('paidBackBy')} methods={REFUND_METHODS} />
    </FormSheet>
  );
}
