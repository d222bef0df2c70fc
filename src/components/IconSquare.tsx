import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tones, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconComponent } from './Icon';

interface IconSquareProps {
  icon?: IconComponent;
  tone?: Tone;
  size?: number;
  /** Drawn instead of `icon`, such as a glass or a tap number. */
  children?: ReactNode;
}

export function IconSquare({ icon, tone = 'accent', size = 40, children }: IconSquareProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: colors[background],
      }}
    >
      {icon ? <Icon icon={icon} size={size / 2} color={foreground} /> : children}
    </View>
  );
}
