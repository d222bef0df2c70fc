import { useId, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';

/** The background colour with a radial gradient in the top right corner. */
export function ScreenBackground({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View className="flex-1 overflow-hidden bg-background">
      <Svg style={StyleSheet.absoluteFill} width="100%" height={420} aria-hidden>
        <Defs>
          <RadialGradient id={gradientId} cx="90%" cy="0%" r="90%" fx="90%" fy="0%">
            <Stop offset={0} stopColor={colors.backgroundGradient} />
            <Stop offset={1} stopColor={colors.background} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      {children}
    </View>
  );
}
