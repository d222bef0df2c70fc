/* eslint-disable @typescript-eslint/no-require-imports -- Jest hoists mock factories above imports. */
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// The timeout is in fake time, and covers a sheet transition or a reconnection probe.
configure({ asyncUtilTimeout: 3_000 });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T21:42:00+02:00') });
});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => {
  const reanimated = require('react-native-reanimated/mock');
  const { useState } = require('react');
  return {
    ...reanimated,
    useReducedMotion: () => true,
    // The library's mock returns a new object on every render.
    useSharedValue: (value: unknown) => useState(() => reanimated.useSharedValue(value))[0],
  };
});
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 64 }),
  };
});
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));
// react-native-modal uses InteractionManager, whose deprecation warning would end every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  __esModule: true,
  default: (key: string, message: string) =>
    key !== 'interaction-manager-deprecated' && console.warn(message),
}));
jest.mock('expo-font', () => ({ loadAsync: async () => undefined }));
jest.mock('../../global.css', () => ({}));
