import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { beerColors, type BeerColor, type ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorToken;
  /** Takes precedence over `color`. */
  beerColor?: BeerColor | null;
}

const HEIGHT = 7;

export function ProgressBar({ progress, label, color = 'accent', beerColor }: ProgressBarProps) {
  const { colors } = useTheme();
  return (
    <View style={{ height: HEIGHT }}>
      <PaperProgressBar
        accessibilityLabel={label}
        animatedValue={Math.min(Math.max(progress, 0), 1)}
        progress={Math.min(Math.max(progress, 0), 1)}
        color={beerColor ? beerColors[beerColor] : colors[color]}
        style={{ height: HEIGHT, borderRadius: HEIGHT, backgroundColor: colors.border }}
      />
    </View>
  );
}
