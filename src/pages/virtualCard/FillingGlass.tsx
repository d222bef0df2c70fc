import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { GlassIcon } from '../../components/GlassIcon';
import type { BeerColor } from '../../theme/colors';

interface FillingGlassProps {
  color: BeerColor | null;
  /** From 0 to 1. */
  fillLevel: number;
  durationMs: number;
}

const MAX_SIZE = 180;
const MAX_HEIGHT_SHARE = 0.21;

/** Uncovers a filled glass from the bottom up, over an empty one. */
export function FillingGlass({ color, fillLevel, durationMs }: FillingGlassProps) {
  const size = Math.min(MAX_SIZE, Math.round(useWindowDimensions().height * MAX_HEIGHT_SHARE));
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const animatedStyle = useAnimatedStyle(() => ({ height: size * progress.get() }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.out(Easing.quad) }));
  }, [durationMs, progress]);

  return (
    <View className="self-center">
      <GlassIcon fillLevel={0} size={size} />
      <Animated.View
        style={[
          { position: 'absolute', bottom: 0, width: size, overflow: 'hidden' },
          animatedStyle,
        ]}
      >
        <View className="absolute bottom-0">
          <GlassIcon color={color} fillLevel={fillLevel} size={size} />
        </View>
      </Animated.View>
    </View>
  );
}
