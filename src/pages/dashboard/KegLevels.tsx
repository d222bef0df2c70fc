import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TapNumber } from '../../components/keg/TapNumber';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useMembership';
import type { Dashboard, KegLevel } from '../../services/dashboard';
import { useStatusText } from './useStatusText';

const COLLAPSED_ROW_COUNT = 4;

const KegLevelRow = memo(function KegLevelRow({ keg }: { keg: KegLevel }) {
  const { t } = useTranslation(['dashboard', 'kegs']);
  const navigation = useAppNavigation();
  const isManager = useMembership().role === 'manager';
  const level = useStatusText().describeKegLevel(keg);
  const label = `${t('kegs:tapNumber', { number: keg.tapNumber })}, ${keg.product.name}, ${level}`;

  return (
    <ListRow
      title={keg.product.name}
      leading={<TapNumber number={keg.tapNumber} />}
      trailing={
        <Text
          variant={keg.low ? 'label' : 'secondary'}
          color={keg.low ? 'danger' : 'textSecondary'}
          className="text-right"
        >
          {level}
        </Text>
      }
      accessibility={{ 'aria-label': label }}
      onPress={isManager ? () => navigation.navigate('KegDetail', { kegId: keg.id }) : undefined}
    >
      <ProgressBar
        progress={keg.remainingMl / keg.sizeMl}
        label={label}
        color={keg.low ? 'danger' : 'accent'}
      />
    </ListRow>
  );
});

export function KegLevels({ kegs }: Pick<Dashboard, 'kegs'>) {
  const { t } = useTranslation('dashboard');
  const [isExpanded, setIsExpanded] = useState(false);
  if (kegs.length === 0) return null;

  const toggle = {
    label: isExpanded ? t('kegs.showFewer') : t('kegs.allTaps', { count: kegs.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <SectionHeader
        title={t('kegs.title')}
        action={kegs.length > COLLAPSED_ROW_COUNT ? toggle : undefined}
      />
      <RowGroup>
        {(isExpanded ? kegs : kegs.slice(0, COLLAPSED_ROW_COUNT)).map((keg) => (
          <KegLevelRow key={keg.id} keg={keg} />
        ))}
      </RowGroup>
    </>
  );
}
