import { Children, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { layout } from '../theme/layout';

interface TileGridProps extends PropsWithChildren {
  /** Defaults to the number of children. Fewer are used when large text would not fit. */
  columnCount?: number;
}

const MIN_COLUMN_WIDTH = 66;

/** Lays out tiles in columns of equal width and rows of equal height. */
export function TileGrid({ columnCount, children }: TileGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const tiles = Children.toArray(children);
  const fittingCount = Math.floor((width - 2 * layout.gutter) / (MIN_COLUMN_WIDTH * fontScale));
  const columns = Math.max(1, Math.min(columnCount ?? tiles.length, fittingCount));

  return (
    <View className="gap-2.5">
      {Array.from({ length: Math.ceil(tiles.length / columns) }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2.5">
          {Array.from({ length: columns }, (_, columnIndex) => (
            <View key={columnIndex} className="flex-1">
              {tiles[rowIndex * columns + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
