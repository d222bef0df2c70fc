import { View } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { Text } from '../Text';
import { RowSeparator } from './ListRow';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorToken;
}

/** A compact label and value in a `RowGroup`. */
export function DetailRow({ label, value, valueColor }: DetailRowProps) {
  return (
    <View>
      <View accessible className="flex-row flex-wrap justify-between gap-x-3 p-3.5">
        <Text color="textSecondary" className="shrink">
          {label}
        </Text>
        <Text variant="rowTitle" color={valueColor} tabular className="shrink">
          {value}
        </Text>
      </View>
      <RowSeparator />
    </View>
  );
}
