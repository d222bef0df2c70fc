import Cpu from 'iconsax-react-nativejs/dist/esm/Cpu';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconSquare } from '../../components/IconSquare';
import { TapNumber } from '../../components/keg/TapNumber';
import { PressableScale } from '../../components/PressableScale';
import { StationStatusBadge } from '../../components/StationStatusBadge';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Station } from '../../services/stations';
import { useLastSeenText } from './stationStatus';
import { getTapState, needsAttention, TAP_STATE_TONES } from './tapState';

export function StationCard({ station }: { station: Station }) {
  const { t } = useTranslation('stations');
  const navigation = useAppNavigation();
  const getLastSeenText = useLastSeenText();
  const isLargeText = useIsLargeText();
  const attentionCount = station.taps.filter(needsAttention).length;

  return (
    <PressableScale
      onPress={() => navigation.navigate('StationDetail', { stationId: station.id })}
      className="gap-3 rounded-card bg-surface p-4"
    >
      <View className={isLargeText ? 'items-start gap-2' : 'flex-row items-center gap-3'}>
        {!isLargeText && <IconSquare icon={Cpu} />}
        <View className={isLargeText ? '' : 'flex-1'}>
          <Text variant="section" numberOfLines={2}>
            {station.name}
          </Text>
          <Text variant="secondary">{getLastSeenText(station)}</Text>
        </View>
        <StationStatusBadge online={station.online} />
      </View>
      <View aria-hidden className="flex-row flex-wrap gap-1.5">
        {station.taps.map((tap) => {
          const tone = TAP_STATE_TONES[getTapState(tap)];
          return (
            <TapNumber
              key={tap.id}
              number={tap.number}
              size={33}
              tone={tap.cleaningDue && tone !== 'danger' ? 'warning' : tone}
            />
          );
        })}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary">{t('tapCount', { count: station.taps.length })}</Text>
        {attentionCount > 0 && (
          <Text variant="label" color="warning">
            {t('attentionCount', { count: attentionCount })}
          </Text>
        )}
      </View>
    </PressableScale>
  );
}
