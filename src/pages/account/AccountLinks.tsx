import { useInfiniteQuery } from '@tanstack/react-query';
import Cards from 'iconsax-react-nativejs/dist/esm/Cards';
import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { myCardsQuery } from '../../services/wallet';

export function AccountLinks() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const format = useFormat();
  const cardsQuery = useInfiniteQuery(myCardsQuery);
  useRefetchOnFocus(cardsQuery);
  const totals = cardsQuery.data?.pages[0]?.totals ?? [];
  const balances = totals.map((total) => format.money(total.balanceMinor, total.currency));

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Cards}
          title={t('myCards')}
          subtitle={balances.join(' · ') || t('myCardsDescription')}
          onPress={() => navigation.navigate('MyCards')}
        />
        <ListRow
          icon={ShieldTick}
          title={t('ageChecks')}
          subtitle={t('ageChecksDescription')}
          onPress={() => navigation.navigate('AgeChecks')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={Setting2}
          tone="neutral"
          title={t('settings.title')}
          subtitle={t('settings.description')}
          onPress={() => navigation.navigate('Settings')}
        />
        <ListRow
          icon={Lock1}
          tone="neutral"
          title={t('privacy.title')}
          subtitle={t('privacy.description')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
    </>
  );
}
