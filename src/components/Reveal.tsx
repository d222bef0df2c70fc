import { useEffect, type PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../theme/layout';

const { revealDistance, revealDurationMs } = motion;

/** Fades its children in and raises them when it mounts. */
export function Reveal({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: revealDistance * (1 - progress.get()) }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: revealDurationMs, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
