import Wallet2 from 'iconsax-react-nativejs/dist/esm/Wallet2';
import { useTranslation } from 'react-i18next';

import { GlassSquare } from '../../components/GlassIcon';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { ProgressBar } from '../../components/ProgressBar';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import type { VenueDetail } from '../../services/discovery';

function DrinksLeftRow({ allowance }: { allowance: NonNullable<VenueDetail['drinkAllowance']> }) {
  const { t } = useTranslation('discover');
  const format = useFormat();
  const { leftDrinkCount, limitDrinkCount } = allowance;
  const leftShare = leftDrinkCount / limitDrinkCount;
  return (
    <ListRow
      leading={<GlassSquare fillLevel={leftShare} />}
      title={t('drinks.title')}
      subtitle={t(leftDrinkCount > 0 ? 'drinks.hint' : 'drinks.reached')}
      value={t('drinks.value', { left: format.number(leftDrinkCount, 1), limit: limitDrinkCount })}
      valueColor={leftDrinkCount > 0 ? undefined : 'danger'}
    >
      <ProgressBar progress={leftShare} label={t('drinks.title')} />
    </ListRow>
  );
}

/** The customer's balance at the venue and, where it has a limit, their drinks left. */
export function BalanceAndDrinks({ venue }: { venue: VenueDetail }) {
  const { t } = useTranslation(['discover', 'home']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const { cardCount, blockedBalanceMinor, currency, drinkAllowance, drinkLimit } = venue;
  if (cardCount === 0 && drinkLimit === null) return null;

  return (
    <RowGroup>
      {cardCount > 0 && (
        <ListRow
          icon={Wallet2}
          title={t('balance.title')}
          subtitle={
            blockedBalanceMinor > 0
              ? t('balance.blocked', { amount: format.money(blockedBalanceMinor, currency) })
              : t('home:cardCount', { count: cardCount })
          }
          value={format.money(venue.balanceMinor, currency)}
          onPress={() => navigation.navigate('MyCards', undefined, { pop: true })}
        />
      )}
      {drinkAllowance && <DrinksLeftRow allowance={drinkAllowance} />}
      {!drinkAllowance && drinkLimit !== null && (
        <ListRow
          leading={<GlassSquare />}
          title={t('drinks.limit')}
          subtitle={t('drinks.hint')}
          value={format.number(drinkLimit)}
        />
      )}
    </RowGroup>
  );
}
