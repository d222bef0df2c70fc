import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '../src/createApp';
import type { Device } from '../src/device/types';
import { createFakeApi } from './fakeApi';
import { createFakeDevice } from './fakeDevice';

function loadDevice(): Device {
  if (Platform.OS === 'web') return createFakeDevice();
  // react-native-maps throws when a browser evaluates it, so this module cannot be imported.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (require('../src/device/native') as typeof import('../src/device/native')).nativeDevice;
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

registerRootComponent(
  createApp({
    device: loadDevice(),
    apiUrl: apiUrl || 'https://api.halba.invalid',
    apiAdapter: apiUrl ? undefined : createFakeApi().adapter,
  }),
);
