import { View } from 'react-native';

import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface SectionHeaderProps {
  title: string;
  /** Secondary text at the end, such as a total. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1 pt-2">
      <Text variant="section" role="heading" className="shrink">
        {title}
      </Text>
      {detail !== undefined && <Text variant="secondary">{detail}</Text>}
      {action && (
        <PressableScale
          onPress={action.onPress}
          className="-my-2.5 min-h-11 min-w-11 max-w-full items-end justify-center"
        >
          <Text variant="label" color="accentText">
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}
