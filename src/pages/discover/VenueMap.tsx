import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useDevice } from '../../device/DeviceContext';
import type { MarkerMapProps } from '../../device/types';
import type { VenueListItem } from '../../services/discovery';
import { useTheme } from '../../theme/ThemeProvider';

interface VenueMapProps extends Pick<MarkerMapProps, 'selectedId' | 'onSelect' | 'userPosition'> {
  venues: VenueListItem[];
}

/** The height that the header, the filters, the first rows and the tab bar need. */
const RESERVED_HEIGHT = 460;
const MIN_HEIGHT = 120;
const MAX_HEIGHT = 240;

/** Gives way to the results while a city is being typed. */
export function VenueMap({ venues, ...mapProps }: VenueMapProps) {
  const { maps } = useDevice();
  const { scheme } = useTheme();
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const markers = useMemo(
    () => venues.map(({ id, name, lat, lng }) => ({ id, title: name, lat, lng })),
    [venues],
  );
  // With a position, the map shows one city: that of the selected venue, or else of the nearest.
  const focusedVenue = venues.find(({ id }) => id === mapProps.selectedId) ?? venues[0];
  const cityVenues = venues.filter(({ city }) => city === focusedVenue?.city);

  return (
    <View
      className={`mx-gutter mb-2 overflow-hidden rounded-card ${isKeyboardVisible ? 'hidden' : ''}`}
    >
      <maps.MarkerMap
        {...mapProps}
        markers={markers}
        regionPoints={mapProps.userPosition ? cityVenues : venues}
        isDark={scheme === 'dark'}
        style={{ height: Math.min(Math.max(freeHeight, MIN_HEIGHT), MAX_HEIGHT) }}
      />
    </View>
  );
}
