import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { layout } from '../../theme/layout';

/** Pulses its children, and presents them to screen readers as one loading indicator. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ gap: layout.gap }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** A placeholder for one card, or for a row of `columnCount` tiles. */
export function SkeletonCard({
  height,
  columnCount = 1,
}: {
  height: number;
  columnCount?: number;
}) {
  return (
    <View className="flex-row gap-2.5">
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} className="flex-1 rounded-card bg-border" style={{ height }} />
      ))}
    </View>
  );
}

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <View className="rounded-card bg-surface">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-16 flex-row items-center gap-3 px-3.5">
          <View className="size-10 rounded-icon bg-border" />
          <View className="flex-1 gap-2">
            <View className="h-3 w-3/5 rounded-full bg-border" />
            <View className="h-2.5 w-2/5 rounded-full bg-border" />
          </View>
          <View className="h-3 w-14 rounded-full bg-border" />
        </View>
      ))}
    </View>
  );
}
