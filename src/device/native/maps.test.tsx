import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { maps } from './maps';

const mockAnimateCamera = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasGoogleMapsKey: true } } }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion() {}, animateCamera: mockAnimateCamera }));
    return createElement('MapView', { testID: 'map', ...props });
  }
  return { __esModule: true, default: MapView, Marker: 'Marker' };
});

const MARKERS = [
  { id: 'cluj', title: 'Hala 9', lat: 46, lng: 23 },
  { id: 'brasov', title: 'Curtea Berii', lat: 45, lng: 25 },
];

function renderMap(selectedId: string | null = null) {
  const onSelect = jest.fn();
  render(<maps.MarkerMap markers={MARKERS} selectedId={selectedId} onSelect={onSelect} isDark />);
  return onSelect;
}

test('is available without a Google Maps key on iOS only', () => {
  jest.isolateModules(() => {
    jest.requireMock('expo-constants').expoConfig.extra.hasGoogleMapsKey = false;

    expect(jest.requireActual('./maps').maps.isAvailable).toBe(Platform.OS === 'ios');
  });
});

test('starts with a region around all markers', () => {
  renderMap();

  expect(screen.getByTestId('map')).toHaveProp('initialRegion', {
    latitude: 45.5,
    longitude: 24,
    latitudeDelta: 1.6,
    longitudeDelta: 3.2,
  });
});

test('keeps the selection when a marker press also reaches the map', () => {
  const onSelect = renderMap();

  fireEvent.press(screen.getByLabelText('Hala 9'));
  fireEvent.press(screen.getByTestId('map'), { nativeEvent: { action: 'marker-press' } });

  expect(onSelect.mock.calls).toEqual([['cluj']]);
});

test('centres the selected marker', () => {
  renderMap('brasov');

  expect(mockAnimateCamera.mock.lastCall[0]).toEqual({ center: { latitude: 45, longitude: 25 } });
});
