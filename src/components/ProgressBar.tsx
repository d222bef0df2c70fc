import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorToken;
}

const HEIGHT = 7;

export function ProgressBar({ progress, label, color = 'accent' }: ProgressBarProps) {
  const { colors } = useTheme();
  const clampedProgress = Math.min(Math.max(progress, 0), 1);
  return (
    <View style={{ height: HEIGHT }}>
      <PaperProgressBar
        accessibilityLabel={label}
        animatedValue={clampedProgress}
        progress={clampedProgress}
        color={colors[color]}
        style={{ height: HEIGHT, borderRadius: HEIGHT, backgroundColor: colors.border }}
      />
    </View>
  );
}
