import type { Icon as IconsaxIcon, IconProps as IconsaxProps } from 'iconsax-react-nativejs';

import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

/** The default export of a module in `iconsax-react-nativejs/dist/esm/`. */
export type IconComponent = IconsaxIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorToken;
  variant?: IconsaxProps['variant'];
}

export function Icon({ icon: Glyph, size = 20, color = 'text', variant }: IconProps) {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} variant={variant} aria-hidden />;
}
