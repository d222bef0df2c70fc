import { View } from 'react-native';

import { Mug } from '../components/Logo';
import { palettes } from '../theme/colors';

const { accent, foam, ink } = palettes.light;

export function MapPin({ isSelected }: { isSelected: boolean }) {
  const diameter = isSelected ? 44 : 34;
  return (
    <View
      collapsable={false}
      style={{ width: 44, height: 44, alignItems: 'center', justifyContent: 'center' }}
    >
      <View
        style={{
          width: diameter,
          height: diameter,
          borderRadius: diameter / 2,
          borderWidth: 2,
          borderColor: foam,
          backgroundColor: isSelected ? ink : accent,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <Mug size={diameter / 2} color={isSelected ? accent : ink} />
      </View>
    </View>
  );
}
