import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { TapNumber } from '../../components/keg/TapNumber';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { KegDetail } from '../../services/kegs';
import { KegActions } from './KegActions';
import { KegLevelCard } from './KegLevelCard';
import { KegUsageCard } from './KegUsageCard';

export function KegOverview({ keg }: { keg: KegDetail }) {
  const { t } = useTranslation(['kegs', 'stations']);
  const navigation = useAppNavigation();
  const { tap } = keg;

  return (
    <>
      <KegLevelCard keg={keg} />
      <KegActions keg={keg} />
      {tap && (
        <RowGroup>
          <ListRow
            leading={<TapNumber number={tap.number} tone="accent" />}
            title={t('tapNumber', { number: tap.number })}
            subtitle={tap.stationName}
            trailing={!tap.enabled && <Badge label={t('stations:tap.off')} />}
            chevron
            onPress={() =>
              navigation.navigate(
                'StationDetail',
                { stationId: tap.stationId, tapId: tap.id },
                { pop: true },
              )
            }
          />
        </RowGroup>
      )}
      {keg.status !== 'full' && (
        <>
          <SectionHeader title={t('usage.title')} />
          <KegUsageCard keg={keg} />
        </>
      )}
    </>
  );
}
