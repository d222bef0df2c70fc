import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useHolderLabels, type Holder } from './useHolderLabels';

export function HolderCard({ holder, children }: PropsWithChildren<{ holder: Holder }>) {
  const isLargeText = useIsLargeText();
  const { name, detail } = useHolderLabels(holder);
  return (
    <Surface>
      <View className="flex-row items-center gap-3">
        {!isLargeText && <Avatar name={holder.userName} size={52} />}
        <View className="flex-1">
          <Text variant="section">{name}</Text>
          {detail && <Text variant="secondary">{detail}</Text>}
        </View>
      </View>
      {children}
    </Surface>
  );
}
