import Constants from 'expo-constants';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type MapPressEvent, Marker } from 'react-native-maps';

import { MapPin } from '../MapPin';
import { getEnclosingRegion } from '../mapRegion';
import type { MarkerMapProps, Maps } from '../types';

const ANIMATION_DURATION_MS = 350;

function MarkerMap(props: MarkerMapProps) {
  const { markers, selectedId, onSelect, userPosition, isDark, style } = props;
  const mapRef = useRef<MapView>(null);
  const region = getEnclosingRegion(props.regionPoints ?? markers);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const { lat: selectedLat, lng: selectedLng } = markers.find(({ id }) => id === selectedId) ?? {};

  useEffect(() => {
    mapRef.current?.animateToRegion(
      { latitude, longitude, latitudeDelta, longitudeDelta },
      ANIMATION_DURATION_MS,
    );
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  useEffect(() => {
    if (selectedLat === undefined || selectedLng === undefined) return;
    mapRef.current?.animateCamera(
      { center: { latitude: selectedLat, longitude: selectedLng } },
      { duration: ANIMATION_DURATION_MS },
    );
  }, [selectedLat, selectedLng]);

  function handleMapPress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action !== 'marker-press') onSelect(null);
  }

  const appearance = isDark ? 'dark' : 'light';
  return (
    <View style={style}>
      <MapView
        // Android reads `userInterfaceStyle` only when the view is created.
        key={appearance}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={appearance}
        initialRegion={region}
        showsUserLocation={Boolean(userPosition)}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        onPress={handleMapPress}
      >
        {markers.map(({ id, title, lat, lng }) => {
          const isSelected = id === selectedId;
          return (
            <Marker
              // Android caches a marker's children as a bitmap, so a new selection remounts it.
              key={`${id}:${isSelected}`}
              accessibilityLabel={title}
              coordinate={{ latitude: lat, longitude: lng }}
              anchor={{ x: 0.5, y: 0.5 }}
              zIndex={isSelected ? 1 : 0}
              stopPropagation
              onPress={() => onSelect(id)}
            >
              <MapPin isSelected={isSelected} />
            </Marker>
          );
        })}
      </MapView>
    </View>
  );
}

/** Google Maps crashes the Android app without an API key. iOS uses Apple Maps, which needs none. */
const isAvailable = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

export const maps: Maps = { isAvailable, MarkerMap: isAvailable ? MarkerMap : () => null };
