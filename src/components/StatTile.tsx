import { View } from 'react-native';

import type { Tone } from '../theme/colors';
import type { IconComponent } from './Icon';
import { IconSquare } from './IconSquare';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface StatTileProps {
  value: string;
  label: string;
  icon?: IconComponent;
  tone?: Tone;
  /** The tile sits on a card or a sheet rather than on the screen's background. */
  onSurface?: boolean;
  onPress?: () => void;
}

function getValueVariant({ length }: string) {
  if (length <= 6) return 'heading';
  return length <= 7 ? 'section' : 'rowTitle';
}

export function StatTile({ value, label, icon, tone, onSurface, onPress }: StatTileProps) {
  const Container = onPress ? PressableScale : View;
  return (
    <Container
      accessible
      aria-label={`${label}: ${value}`}
      {...(onPress && { onPress })}
      className={`grow p-3 pr-1 ${onSurface ? 'rounded-button bg-field' : 'rounded-card bg-surface'}`}
    >
      {icon && (
        <View className="pb-2.5">
          <IconSquare icon={icon} tone={tone} />
        </View>
      )}
      <View className="min-h-7 justify-end">
        <Text variant={getValueVariant(value)} tabular numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      </View>
      <Text variant="secondary">{label}</Text>
    </Container>
  );
}
