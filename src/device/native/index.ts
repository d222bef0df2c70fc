import { setStringAsync } from 'expo-clipboard';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';

import type { Device } from '../types';
import { DateTimePicker } from './DateTimePicker';
import { fullBrightness, screenProtection } from './display';
import { files } from './files';
import { playHaptic } from './haptics';
import { location } from './location';
import { maps } from './maps';
import { network } from './network';
import { nfc } from './nfc';
import { photoPicker } from './photoPicker';
import { scanner } from './scanner';
import { secureStorage } from './secureStorage';
import { socialSignIn } from './socialSignIn';

export const nativeDevice: Device = {
  scanner,
  nfc,
  maps,
  location,
  secureStorage,
  screenProtection,
  fullBrightness,
  DateTimePicker,
  socialSignIn,
  photoPicker,
  files,
  network,
  localization: {
    getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  playHaptic,
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  openSettings: () => void Linking.openSettings(),
};
