import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { hasErrorCode } from '../../../api/ApiError';
import { FormSheet } from '../../../components/form/FormSheet';
import { DetailRow } from '../../../components/list/DetailRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { createChoiceRule } from '../../../domain/fieldRules';
import { useForm } from '../../../hooks/useForm';
import { useReturnCard } from '../../../services/cards';
import { useCardLabels } from '../useCardLabels';
import { REFUND_METHODS, type CardSheetProps } from './cardSheet';
import { PaymentMethodField } from './PaymentMethodField';

const schema = object({ paymentMethod: createChoiceRule(REFUND_METHODS) });

interface ReturnSheetProps extends CardSheetProps {
  /** Replaces `card` with its current state, after the server refused the amount shown. */
  onOutdated: () => Promise<void>;
}

export function ReturnSheet({ card, onOutdated, ...sheet }: ReturnSheetProps) {
  const { t } = useTranslation('cards');
  const { formatMoney } = useCardLabels();
  const returnCard = useReturnCard(card.id);
  const refundMinor = card.balanceMinor - card.complimentaryMinor;
  const hasRefund = refundMinor > 0;
  const amount = formatMoney(refundMinor);

  const form = useForm({
    initialValues: { paymentMethod: 'cash' as const },
    schema,
    async onSubmit({ paymentMethod }, { idempotencyKey }) {
      try {
        await returnCard.mutateAsync({
          paymentMethod,
          expectedRefundMinor: refundMinor,
          // The amount is part of the intent, although it is not a field of the form.
          idempotencyKey: `${idempotencyKey}:${refundMinor}`,
        });
      } catch (error) {
        if (hasErrorCode(error, 'invalid_state')) await onOutdated();
        throw error;
      }
    },
    successMessage: hasRefund ? t('return.success', { amount }) : t('return.successWithoutRefund'),
    onSuccess: sheet.onClose,
  });

  return (
    <FormSheet
      {...sheet}
      form={form}
      confirmDiscard={false}
      title={t('return.title')}
      subtitle={t('return.message')}
      submitLabel={hasRefund ? t('return.submit', { amount }) : t('return.submitWithoutRefund')}
    >
      <RowGroup onSurface>
        {card.complimentaryMinor > 0 && (
          <>
            <DetailRow label={t('detail.balance')} value={formatMoney(card.balanceMinor)} />
            <DetailRow label={t('return.writeOff')} value={formatMoney(-card.complimentaryMinor)} />
          </>
        )}
        <DetailRow label={t('return.payOut')} value={amount} valueColor="accentText" />
      </RowGroup>
      {hasRefund && (
        <PaymentMethodField form={form} label={t('paidBackBy')} methods={REFUND_METHODS} />
      )}
    </FormSheet>
  );
}
