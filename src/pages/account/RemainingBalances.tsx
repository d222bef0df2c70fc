import Cards from 'iconsax-react-nativejs/dist/esm/Cards';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormat } from '../../hooks/useFormat';
import type { MyCard } from '../../services/wallet';

export function RemainingBalances({ cards }: { cards: MyCard[] }) {
  const { t } = useTranslation(['account', 'cards']);
  const format = useFormat();
  if (cards.length === 0) {
    return <Notice tone="success" icon={TickCircle} message={t('deletion.noBalance')} />;
  }

  return (
    <>
      <SectionHeader title={t('deletion.balances')} />
      <RowGroup>
        {cards.map(({ id, kind, venue, numberLast4, balanceMinor }) => (
          <ListRow
            key={id}
            icon={Cards}
            title={venue.name}
            subtitle={t(`cards:kinds.${kind}`, { last4: numberLast4 })}
            value={format.money(balanceMinor, venue.currency)}
          />
        ))}
      </RowGroup>
      <Notice message={t('deletion.balancesNotice')} />
    </>
  );
}
