import './automation';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createApp } from '../src/createApp';
import type { Device } from '../src/device/types';

import { createFakeApi } from './fakeApi';
import { createFakeDevice } from './fakeDevice';
import { emulateFontScale } from './fontScale';
import { DevPanel } from './panel/DevPanel';
import type { DevTools } from './panel/devTools';
import { createFakeTools } from './panel/fakeTools';
import { createServerTools } from './panel/serverTools';

const IS_BROWSER = Platform.OS === 'web';

function loadDevice(tools: DevTools): Device {
  if (IS_BROWSER) return createFakeDevice({ listCodes: tools.listCodes });
  // react-native-maps throws when a browser evaluates it, so this module cannot be imported.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (require('../src/device/native') as typeof import('../src/device/native')).nativeDevice;
}

/** On a phone, `localhost` is the computer that serves the bundle. */
function resolveLocalhost(url: string): string {
  const bundleHost = IS_BROWSER ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return url.replace('localhost', bundleHost ?? 'localhost');
}

function connectBackend() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const toolsUrl = process.env.EXPO_PUBLIC_TOOLS_URL;
  if (apiUrl && toolsUrl) {
    return {
      apiUrl: resolveLocalhost(apiUrl),
      tools: createServerTools(resolveLocalhost(toolsUrl)),
    };
  }
  const fakeApi = createFakeApi();
  return {
    apiUrl: 'https://api.halba.invalid',
    apiAdapter: fakeApi.adapter,
    tools: createFakeTools(fakeApi),
  };
}

const { tools, ...backend } = connectBackend();
const isPanelHidden = IS_BROWSER && localStorage.getItem('halba.dev.isPanelHidden');
const fontScale = IS_BROWSER && localStorage.getItem('halba.dev.fontScale');
if (fontScale) emulateFontScale(Number(fontScale));

registerRootComponent(
  createApp({
    ...backend,
    device: loadDevice(tools),
    overlay: isPanelHidden ? null : createElement(DevPanel, { tools }),
  }),
);
