import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconComponent;
  /** The chip opens a sheet of options. Without it, the chip is a checkbox. */
  dropdown?: boolean;
  /** The chip sits on a card or a sheet rather than on the screen's background. */
  onSurface?: boolean;
}

export function Chip({ label, onPress, selected = false, icon, dropdown, onSurface }: ChipProps) {
  const foreground = selected ? 'onPrimary' : 'text';
  const unselectedBackground = onSurface ? 'bg-field' : 'bg-surface';
  return (
    <PressableScale
      role={dropdown ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={dropdown ? undefined : selected}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full justify-center py-1"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 ${selected ? 'bg-primary' : unselectedBackground}`}
      >
        {icon && <Icon icon={icon} size={16} color={foreground} />}
        <Text variant="label" color={foreground} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {dropdown && <Icon icon={ArrowDown2} size={14} color={foreground} />}
      </View>
    </PressableScale>
  );
}

export function ChipRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
