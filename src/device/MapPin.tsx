import { View } from 'react-native';

import { Mug } from '../components/Logo';
import { artworkColors } from '../theme/artwork';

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
          borderColor: artworkColors.foam,
          backgroundColor: isSelected ? artworkColors.ink : artworkColors.accent,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <Mug size={diameter / 2} color={isSelected ? artworkColors.accent : artworkColors.ink} />
      </View>
    </View>
  );
}
