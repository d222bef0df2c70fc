import { View } from 'react-native';
import { Badge as CountBadge } from 'react-native-paper';

import { useAsyncPress } from '../hooks/useAsyncPress';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { useWriteBlock } from '../hooks/useWriteBlock';
import type { Tone } from '../theme/colors';
import { fontFamilies } from '../theme/typography';
import type { IconComponent } from './Icon';
import { IconSquare } from './IconSquare';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  /** The number of things that need attention. */
  badgeCount?: number;
  disabled?: boolean;
  /** Disables the tile while offline. */
  write?: boolean;
}

export function ActionTile({
  icon,
  label,
  onPress,
  tone,
  badgeCount = 0,
  disabled = false,
  write = false,
}: ActionTileProps) {
  const { handlePress, isPending } = useAsyncPress(onPress);
  const isNarrow = useIsNarrowWindow();
  const blockReason = useWriteBlock(write);

  return (
    <PressableScale
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      accessibilityHint={blockReason}
      disabled={disabled || isPending || Boolean(blockReason)}
      onPress={handlePress}
      className="grow items-center gap-2 rounded-[18px] bg-surface px-0.5 pb-2.5 pt-3"
    >
      <View>
        <IconSquare icon={icon} tone={tone} />
        {badgeCount > 0 && (
          <CountBadge
            maxFontSizeMultiplier={1.2}
            style={{ position: 'absolute', top: -6, right: -10, fontFamily: fontFamilies.bold }}
          >
            {badgeCount > 99 ? '99+' : badgeCount}
          </CountBadge>
        )}
      </View>
      <Text
        variant={isNarrow ? 'caption' : 'label'}
        numberOfLines={2}
        adjustsFontSizeToFit
        className="text-center"
      >
        {label}
      </Text>
    </PressableScale>
  );
}
