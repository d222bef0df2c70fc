import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useAsyncPress } from '../hooks/useAsyncPress';
import { useWriteBlock } from '../hooks/useWriteBlock';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'field', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerSoft: { background: 'dangerSoft', foreground: 'danger' },
  inverse: { background: 'inverse', foreground: 'onInverse' },
  text: { background: undefined, foreground: 'accentText' },
} satisfies Record<string, { background?: ColorToken; foreground: ColorToken }>;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  /** Aligns the label to the start and adds an arrow, for a step that leads to another screen. */
  arrow?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** The press changes data on the server: offline, the button is disabled and says why. */
  write?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  arrow = false,
  loading = false,
  disabled = false,
  write = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const { colors } = useTheme();
  const { handlePress, isPending } = useAsyncPress(onPress);
  const blockReason = useWriteBlock(write);
  const isBusy = loading || isPending;
  const isSmall = size === 'small';
  const { background, foreground } = VARIANTS[variant];
  const leadingIcon = blockReason ? CloudCross : icon;
  const shape = isSmall ? 'min-h-11 rounded-full px-4' : 'min-h-14 rounded-button px-[18px]';

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      accessibilityHint={blockReason}
      aria-busy={isBusy}
      disabled={disabled || isBusy || Boolean(blockReason)}
      onPress={handlePress}
      className={`flex-row items-center justify-center gap-2 py-1.5 ${shape} ${className}`}
      style={background && { backgroundColor: colors[background] }}
    >
      {isBusy && <ActivityIndicator size={18} color={colors[foreground]} />}
      {!isBusy && leadingIcon && (
        <Icon icon={leadingIcon} size={isSmall ? 17 : 20} color={foreground} />
      )}
      <View className={arrow ? 'flex-1 items-start' : 'shrink items-center'}>
        <Text
          variant={isSmall ? 'label' : 'button'}
          color={foreground}
          className={arrow ? '' : 'text-center'}
        >
          {label}
        </Text>
        {blockReason && (
          <Text variant="caption" color={foreground}>
            {blockReason}
          </Text>
        )}
      </View>
      {arrow && (
        <View className="-mr-1.5 size-[34px] items-center justify-center rounded-icon bg-inverse-highlight">
          <Icon icon={ArrowRight2} size={16} color={foreground} />
        </View>
      )}
    </PressableScale>
  );
}
