import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../theme/colors';
import type { IconComponent } from '../Icon';
import { IconSquare } from '../IconSquare';
import { Text } from '../Text';

interface EmptyStateProps extends PropsWithChildren {
  icon?: IconComponent;
  /** Drawn in the icon square instead of `icon`. */
  illustration?: ReactNode;
  tone?: Tone;
  title: string;
  message?: string;
}

/** A card that explains why there is no content. `children` are the buttons that resolve it. */
export function EmptyState({
  icon,
  illustration,
  tone,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View className="gap-4 rounded-card bg-surface p-gutter pt-6">
      <View className="items-center">
        <IconSquare icon={icon} tone={tone} size={76}>
          {illustration}
        </IconSquare>
      </View>
      <View className="gap-1.5">
        <Text variant="section" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View className="gap-2.5">{children}</View> : null}
    </View>
  );
}
