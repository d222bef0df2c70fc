import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { useTheme } from '../../theme/ThemeProvider';

const INITIAL_SCALE = 0.86;

/** Springs in when it mounts, so key it by its token. */
export const TokenQrCode = memo(function TokenQrCode(props: { value: string; size: number }) {
  const { t } = useTranslation('virtualCard');
  const { colors } = useTheme();
  const scale = useSharedValue(useReducedMotion() ? 1 : INITIAL_SCALE);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 350, dampingRatio: 0.7 }));
  }, [scale]);

  return (
    <Animated.View accessible role="img" aria-label={t('code.label')} style={animatedStyle}>
      {/* Level Q is the most error correction that keeps a token at 25 by 25 modules. */}
      <QRCode
        {...props}
        ecl="Q"
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </Animated.View>
  );
});
