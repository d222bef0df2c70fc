import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { OperatorTotals, PaymentMethodTotals } from '../../services/reports';
import { PaymentMethodRows } from './PaymentMethodRows';

function getNetMinor(operator: OperatorTotals, method: PaymentMethodTotals['paymentMethod']) {
  return operator.byPaymentMethod.find((row) => row.paymentMethod === method)?.netMinor ?? 0;
}

export function OperatorBreakdown({ operators }: { operators: OperatorTotals[] }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const [selected, setSelected] = useState<OperatorTotals>();
  const getName = (operator?: OperatorTotals) => operator?.name ?? t('operators.unnamed');
  if (operators.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('operators.title')} detail={t('operators.detail')} />
      <RowGroup>
        {operators.map((operator) => {
          const cashMinor = getNetMinor(operator, 'cash');
          return (
            <ListRow
              key={operator.userId}
              leading={<Avatar name={getName(operator)} size={40} />}
              title={getName(operator)}
              value={format.amount(cashMinor + getNetMinor(operator, 'bank_card'))}
              chevron
              onPress={() => setSelected(operator)}
            >
              <Text variant="secondary" className="-mt-1.5">
                {t('operators.cash', { amount: format.amount(cashMinor) })}
              </Text>
            </ListRow>
          );
        })}
      </RowGroup>
      <Sheet
        visible={selected !== undefined}
        onClose={() => setSelected(undefined)}
        title={getName(selected)}
      >
        {selected && (
          <RowGroup onSurface>
            <PaymentMethodRows totals={selected.byPaymentMethod} />
            <ListRow
              icon={Edit2}
              tone="neutral"
              title={t('equation.adjustments')}
              subtitle={t('operators.adjustmentsHint')}
              value={format.amount(selected.adjustmentsMinor, { signed: true })}
            />
          </RowGroup>
        )}
      </Sheet>
    </>
  );
}
