import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { tones, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  /** A `danger` notice is announced to screen readers. */
  tone?: Tone;
  icon?: IconComponent;
}

export function Notice({ message, tone = 'warning', icon = InfoCircle }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      className="flex-row items-center gap-2.5 rounded-field px-3.5 py-2.5"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon icon={icon} size={18} color={foreground} />
      <Text variant="label" color={foreground} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
