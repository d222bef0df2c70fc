import * as Brightness from 'expo-brightness';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createDisplayOverride } from '../createDisplayOverride';

/** expo-screen-capture calls the native module once per key, so the whole app uses one. */
const SCREEN_CAPTURE_KEY = 'halba';

export const screenProtection = createDisplayOverride({
  enable: () => ScreenCapture.preventScreenCaptureAsync(SCREEN_CAPTURE_KEY),
  disable: () => ScreenCapture.allowScreenCaptureAsync(SCREEN_CAPTURE_KEY),
});

/** Android overrides the brightness of the app's window only. */
function createWindowBrightness() {
  return createDisplayOverride({
    enable: () => Brightness.setBrightnessAsync(1),
    disable: () => Brightness.restoreSystemBrightnessAsync(),
  });
}

/** iOS changes the system's brightness, so the previous value has to be written back. */
function createSystemBrightness() {
  let previousBrightness = 1;
  return createDisplayOverride({
    async enable() {
      previousBrightness = await Brightness.getBrightnessAsync();
      await Brightness.setBrightnessAsync(1);
    },
    disable: () => Brightness.setBrightnessAsync(previousBrightness),
  });
}

export const fullBrightness =
  Platform.OS === 'android' ? createWindowBrightness() : createSystemBrightness();
