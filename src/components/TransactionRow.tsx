import type { TFunction } from 'i18next';
import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Moneys from 'iconsax-react-nativejs/dist/esm/Moneys';
import MoneySend from 'iconsax-react-nativejs/dist/esm/MoneySend';
import ArrowRotateLeft from 'iconsax-react-nativejs/dist/esm/ArrowRotateLeft';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/types';
import { useFormat } from '../hooks/useFormat';
import { GlassSquare } from './GlassIcon';
import { IconSquare } from './IconSquare';
import { ListRow } from './list/ListRow';

type Transaction = Schemas['TransactionResponse'];

const ICONS = {
  load: Moneys,
  adjust: Edit2,
  refund: MoneySend,
  transfer: ArrowSwapHorizontal,
  void: ArrowRotateLeft,
};

function getTitle(transaction: Transaction, t: TFunction<'cards'>): string {
  const { type, pour, amountMinor, counterpartLast4: last4 } = transaction;
  if (type === 'pour' && pour) return pour.product.name;
  if (type !== 'transfer') return t(`transactions.${type}`);
  return t(amountMinor > 0 ? 'transactions.transferIn' : 'transactions.transferOut', { last4 });
}

interface TransactionRowProps {
  transaction: Transaction;
  timeZone?: string;
  onPress?: () => void;
}

/** One ledger row of a card, for its owner or for staff. */
export function TransactionRow({ transaction, timeZone, onPress }: TransactionRowProps) {
  const { t } = useTranslation('cards');
  const format = useFormat(timeZone);
  const { type, amountMinor, pour, paymentMethod, reason, byUserName } = transaction;
  const isCredit = amountMinor > 0;
  const details = [
    type === 'void' && pour?.product.name,
    pour && format.millilitres(pour.volumeMl),
    type === 'pour' && pour && t('transactions.tap', { number: pour.tapNumber }),
    type === 'pour' && pour?.isVoided && t('transactions.voided'),
    paymentMethod && t(`paymentMethods.${paymentMethod}`),
    reason,
    byUserName && t('transactions.by', { name: byUserName }),
  ];

  return (
    <ListRow
      leading={
        type === 'pour' ? (
          <GlassSquare color={pour?.product.color} />
        ) : (
          <IconSquare icon={ICONS[type]} tone={isCredit ? 'success' : 'neutral'} />
        )
      }
      title={getTitle(transaction, t)}
      subtitle={details.filter(Boolean).join(' · ')}
      value={format.amount(amountMinor, { signed: true })}
      valueColor={isCredit ? 'success' : undefined}
      detail={format.timeOrDate(transaction.at)}
      onPress={onPress}
    />
  );
}
