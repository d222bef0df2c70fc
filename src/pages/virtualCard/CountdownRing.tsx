import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../components/Text';
import type { CardToken } from '../../services/cardTokens';
import { useTheme } from '../../theme/ThemeProvider';
import { useSecondsLeft } from './useCountdown';

const SIZE = 44;
const STROKE_WIDTH = 4;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function CountdownRing({ token: { expiresAtMs, lifetimeMs } }: { token: CardToken }) {
  const { t } = useTranslation('virtualCard');
  const { colors } = useTheme();
  const secondsLeft = useSecondsLeft(expiresAtMs);
  const remainingShare = useSharedValue((secondsLeft * 1000) / lifetimeMs);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - remainingShare.get()),
  }));
  // Under Reduce Motion the arc steps once a second. Otherwise one animation covers the lifetime.
  const step = useReducedMotion() ? secondsLeft : undefined;

  useEffect(() => {
    const duration = Math.max(expiresAtMs - Date.now(), 0);
    remainingShare.set(duration / lifetimeMs);
    if (step === undefined) remainingShare.set(withTiming(0, { duration, easing: Easing.linear }));
  }, [expiresAtMs, lifetimeMs, remainingShare, step]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('code.secondsLeft', { count: secondsLeft })}
      className="size-11 items-center justify-center"
    >
      <View className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.border} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Text
        variant="label"
        color={secondsLeft > 0 ? 'text' : 'danger'}
        tabular
        allowFontScaling={false}
      >
        {secondsLeft}
      </Text>
    </View>
  );
}
