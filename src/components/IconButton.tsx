import { ActivityIndicator } from 'react-native-paper';

import { useAsyncPress } from '../hooks/useAsyncPress';
import { useWriteBlock } from '../hooks/useWriteBlock';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';

const VARIANTS = {
  surface: { background: 'surface', foreground: 'text' },
  secondary: { background: 'field', foreground: 'text' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  plain: { background: undefined, foreground: 'textSecondary' },
} satisfies Record<string, { background?: ColorToken; foreground: ColorToken }>;

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  /** The size of the icon. The button is always 44 points. */
  size?: number;
  disabled?: boolean;
  /** Disables the button while offline. */
  write?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size,
  disabled = false,
  write = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { handlePress, isPending } = useAsyncPress(onPress);
  const blockReason = useWriteBlock(write);
  const { background, foreground } = VARIANTS[variant];

  return (
    <PressableScale
      aria-label={label}
      accessibilityHint={blockReason}
      aria-busy={isPending}
      disabled={disabled || isPending || Boolean(blockReason)}
      onPress={handlePress}
      className="size-11 items-center justify-center rounded-full"
      style={background && { backgroundColor: colors[background] }}
    >
      {isPending ? (
        <ActivityIndicator size={18} color={colors[foreground]} />
      ) : (
        <Icon icon={icon} size={size} color={foreground} />
      )}
    </PressableScale>
  );
}
