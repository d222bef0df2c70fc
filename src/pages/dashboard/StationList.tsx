import Cpu from 'iconsax-react-nativejs/dist/esm/Cpu';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { StationStatusBadge } from '../../components/StationStatusBadge';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useMembership';
import type { Dashboard } from '../../services/dashboard';
import { useStatusText } from './useStatusText';

export const StationList = memo(function StationList({ stations }: Pick<Dashboard, 'stations'>) {
  const { t } = useTranslation('stations');
  const navigation = useAppNavigation();
  const isManager = useMembership().role === 'manager';
  const { describeLastSeen } = useStatusText();
  if (stations.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('title')} />
      <RowGroup>
        {stations.map((station) => {
          const { id: stationId, name, online, tapCount } = station;

          return (
            <ListRow
              key={stationId}
              icon={Cpu}
              tone={online ? 'success' : 'danger'}
              title={name}
              subtitle={online ? t('tapCount', { count: tapCount }) : describeLastSeen(station)}
              trailing={<StationStatusBadge online={online} />}
              onPress={
                isManager ? () => navigation.navigate('StationDetail', { stationId }) : undefined
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
});
