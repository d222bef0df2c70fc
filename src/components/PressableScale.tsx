import { cssInterop } from 'nativewind';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../theme/layout';

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control. It dims while pressed, and shrinks unless motion is reduced. */
export function PressableScale({ style, role = 'button', ...props }: PressableScaleProps) {
  const pressedScale = useReducedMotion() ? 1 : motion.pressScale;
  const idleOpacity = props.disabled && !props['aria-busy'] ? 0.5 : 1;
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: idleOpacity - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role={role}
      style={[style, animatedStyle]}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: 80 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: 160 }))}
      {...props}
    />
  );
}

// Resolves `className` to `style` outside the animated component, which ignores class names.
cssInterop(PressableScale, { className: 'style' });
