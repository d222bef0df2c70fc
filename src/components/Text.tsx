import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { typography, type TextVariant } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `secondary` variant and to `text` for the others. */
  color?: ColorToken;
  /** Gives all digits one width. Always on for the `amount` variant. */
  tabular?: boolean;
}

const DISPLAY_VARIANTS: TextVariant[] = ['amount', 'title', 'heading'];

export function Text({
  variant = 'body',
  color = variant === 'secondary' ? 'textSecondary' : 'text',
  tabular = variant === 'amount',
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? 1.4 : 2}
      style={[
        typography[variant],
        { color: colors[color] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
