import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { MapPin } from '../../src/device/MapPin';
import { getEnclosingRegion } from '../../src/device/mapRegion';
import type { Coordinates, MarkerMapProps } from '../../src/device/types';
import { palettes } from '../../src/theme/colors';
import { fakeColors } from './colors';

const PARKS = 'M28 62l74-9 8 62-76 12zM262 196l82-10 10 66-86 12zM206 20l56-7 6 42-57 7z';
const RIVER = 'M-10 232C60 246 96 190 160 176S270 150 300 110s70-44 110-38';
const AVENUES = 'M-10 146L410 92M118-10l40 320M-10 20C120 70 250 200 300 310';
const STREETS =
  'M-10 56L410 2M-10 204l420-52M-10 288l420-52M14-10l40 320M192-10l40 320M268-10l30 220' +
  'M332-10l40 320M72 134l22 176M132 88l150-19M150 226l108-13';

function MapBackground({ isDark }: { isDark: boolean }) {
  const colors = isDark ? fakeColors.darkMap : fakeColors.lightMap;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">
      <Rect width={400} height={300} fill={colors.land} />
      <Path d={PARKS} fill={colors.park} />
      <Path d={RIVER} fill="none" stroke={colors.water} strokeWidth={16} />
      <Path d={STREETS} fill="none" stroke={colors.road} strokeWidth={2.5} />
      <Path d={AVENUES} fill="none" stroke={colors.road} strokeWidth={7} />
    </Svg>
  );
}

export function MarkerMap(props: MarkerMapProps) {
  const { markers, selectedId, onSelect, userPosition, isDark, style } = props;
  const region = getEnclosingRegion(props.regionPoints ?? markers);

  function projectPoint({ lat, lng }: Coordinates) {
    return {
      left: `${50 + ((lng - region.longitude) / region.longitudeDelta) * 100}%`,
      top: `${50 - ((lat - region.latitude) / region.latitudeDelta) * 100}%`,
    } as const;
  }

  return (
    <View testID="map" style={[styles.map, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={() => onSelect(null)}
      >
        <MapBackground isDark={isDark} />
      </Pressable>
      {userPosition && <View style={[styles.userPosition, projectPoint(userPosition)]} />}
      {markers.map((marker) => {
        const isSelected = marker.id === selectedId;
        return (
          <Pressable
            key={marker.id}
            accessibilityRole="button"
            accessibilityLabel={marker.title}
            aria-selected={isSelected}
            style={[styles.marker, projectPoint(marker), { zIndex: isSelected ? 1 : 0 }]}
            onPress={() => onSelect(marker.id)}
          >
            <MapPin isSelected={isSelected} />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  marker: { position: 'absolute', margin: -22 },
  userPosition: {
    position: 'absolute',
    width: 18,
    height: 18,
    margin: -9,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: palettes.light.foam,
    backgroundColor: fakeColors.userPosition,
  },
});
