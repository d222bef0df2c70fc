import { View } from 'react-native';

import { tones, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      className="max-w-full shrink flex-row items-center gap-1.5 rounded-full px-2.5 py-1"
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon icon={icon} size={15} color={foreground} />}
      <Text variant="label" color={foreground} className="shrink" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}
