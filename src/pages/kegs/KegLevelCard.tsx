import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconSquare } from '../../components/IconSquare';
import { KegIcon } from '../../components/keg/KegIcon';
import { getFillLevel } from '../../components/keg/KegRow';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { Keg } from '../../services/kegs';

const STATE_TONES = {
  empty: 'neutral',
  low: 'danger',
  pouring: 'success',
  full: 'accent',
  opened: 'accent',
} as const;

function getKegState(keg: Keg): keyof typeof STATE_TONES {
  if (keg.status !== 'in_use') return keg.status;
  if (keg.low) return 'low';
  return keg.tap ? 'pouring' : 'opened';
}

export function KegLevelCard({ keg }: { keg: Keg }) {
  const { t } = useTranslation('kegs');
  const format = useFormat();
  const state = getKegState(keg);

  return (
    <Surface accessible>
      <View className="flex-row items-center gap-4">
        <IconSquare tone="neutral" size={108}>
          <KegIcon size={84} color={keg.product.color} fillLevel={getFillLevel(keg)} />
        </IconSquare>
        <View className="flex-1 items-start">
          <Badge label={t(`states.${state}`)} tone={STATE_TONES[state]} />
          <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit className="pt-1">
            {format.litres(keg.remainingMl)}
          </Text>
          <Text variant="secondary">{t('leftOf', { size: format.litres(keg.sizeMl) })}</Text>
        </View>
      </View>
    </Surface>
  );
}
