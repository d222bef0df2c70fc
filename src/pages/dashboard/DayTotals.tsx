import Drop from 'iconsax-react-nativejs/dist/esm/Drop';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import { useTranslation } from 'react-i18next';

import { RevenueTile } from '../../components/RevenueTile';
import { StatTile } from '../../components/StatTile';
import { TileGrid } from '../../components/TileGrid';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import type { Dashboard } from '../../services/dashboard';

export function DayTotals({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation('dashboard');
  const navigation = useAppNavigation();
  const format = useFormat();
  const isManager = useMembership().role === 'manager';
  const { volumeMl, revenueMinor, activeSessionCount, currency } = dashboard;
  const openReports = isManager ? () => navigation.navigate('Reports') : undefined;

  return (
    <TileGrid>
      <StatTile
        icon={Drop}
        label={t('totals.volume')}
        value={format.litres(volumeMl)}
        onPress={openReports}
      />
      <RevenueTile
        label={t('totals.revenue', { currency })}
        amountMinor={revenueMinor}
        onPress={openReports}
      />
      <StatTile
        icon={Profile2User}
        label={t('totals.sessions')}
        value={format.number(activeSessionCount)}
        onPress={() => navigation.navigate('Sessions')}
      />
    </TileGrid>
  );
}
