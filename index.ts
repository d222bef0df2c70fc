import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from './src/createApp';
import { nativeDevice } from './src/device/native';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') {
  throw new Error('extra.apiUrl is missing from the app config: set HALBA_API_URL and rebuild');
}

registerRootComponent(createApp({ device: nativeDevice, apiUrl }));
