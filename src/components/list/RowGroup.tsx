import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

interface RowGroupProps extends PropsWithChildren {
  /** The group sits on a card or a sheet, and aligns with its edges. */
  onSurface?: boolean;
}

/** A card of a few rows. Use `PagedList` or `QueryList` when their number is unbounded. */
export function RowGroup({ onSurface = false, children }: RowGroupProps) {
  return (
    <View className={`overflow-hidden ${onSurface ? '-mx-3.5' : 'rounded-card bg-surface'}`}>
      <View className="-mb-px">{children}</View>
    </View>
  );
}
