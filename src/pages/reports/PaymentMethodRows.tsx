import Card from 'iconsax-react-nativejs/dist/esm/Card';
import Gift from 'iconsax-react-nativejs/dist/esm/Gift';
import Moneys from 'iconsax-react-nativejs/dist/esm/Moneys';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/list/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { PaymentMethodTotals } from '../../services/reports';

const ICONS = {
  cash: { icon: Moneys, tone: 'success' },
  bank_card: { icon: Card, tone: 'accent' },
  complimentary: { icon: Gift, tone: 'neutral' },
} as const;

/** What each payment method should have added to the till. */
export function PaymentMethodRows({ totals }: { totals: PaymentMethodTotals[] }) {
  const { t } = useTranslation(['reports', 'cards']);
  const format = useFormat();

  return totals.map(({ paymentMethod, loadsMinor, refundsMinor, netMinor }) => (
    <ListRow
      key={paymentMethod}
      {...ICONS[paymentMethod]}
      title={t(`cards:paymentMethods.${paymentMethod}`)}
      value={format.amount(netMinor)}
    >
      <Text variant="secondary" className="-mt-1.5">
        {paymentMethod === 'complimentary'
          ? t('till.noMoney')
          : t('till.movements', {
              loads: format.amount(loadsMinor),
              refunds: format.amount(refundsMinor),
            })}
      </Text>
    </ListRow>
  ));
}
