import Broom from 'iconsax-react-nativejs/dist/esm/Broom';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { KegIcon } from '../../components/keg/KegIcon';
import { getFillLevel } from '../../components/keg/KegRow';
import { TapNumber } from '../../components/keg/TapNumber';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { Tap } from '../../services/stations';
import { getTapState, TAP_STATE_TONES } from './tapState';

interface TapTileProps {
  tap: Tap;
  onPress: (tapId: string) => void;
}

/** Memoised, so that a poll re-renders only the taps that changed. */
export const TapTile = memo(function TapTile({ tap, onPress }: TapTileProps) {
  const { t } = useTranslation(['stations', 'kegs']);
  const format = useFormat();
  const { keg } = tap;
  const state = getTapState(tap);
  const tone = TAP_STATE_TONES[state];
  const title = keg?.product.name ?? t('kegs:assign.noKeg');
  const level = keg && format.volume(keg.remainingMl);
  const caption = {
    off: t('tap.off'),
    noKeg: null,
    empty: t('kegs:states.empty'),
    low: level,
    pouring: level,
  }[state];
  const labelParts = [
    t('kegs:tapNumber', { number: tap.number }),
    title,
    caption,
    tap.cleaningDue && t('tap.cleaningDue'),
  ];

  return (
    <PressableScale
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(tap.id)}
      className={`grow gap-2 rounded-[18px] p-2.5 ${tap.enabled ? 'bg-surface' : 'bg-field'}`}
    >
      <View className="flex-row items-center justify-between">
        <TapNumber number={tap.number} tone={tone} size={33} />
        <KegIcon size={34} color={keg?.product.color} fillLevel={keg ? getFillLevel(keg) : 0} />
      </View>
      <Text
        variant="label"
        color={keg ? 'text' : 'textSecondary'}
        numberOfLines={2}
        className="grow"
      >
        {title}
      </Text>
      <View className="-mt-1.5 flex-row items-center gap-1">
        <Text
          variant="secondary"
          color={tone === 'danger' ? 'danger' : 'textSecondary'}
          tabular
          className="flex-1"
        >
          {caption}
        </Text>
        {tap.cleaningDue && <Icon icon={Broom} size={16} color="warning" variant="Bold" />}
      </View>
    </PressableScale>
  );
});
