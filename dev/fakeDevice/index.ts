import { createDisplayOverride } from '../../src/device/createDisplayOverride';
import type { Device, Geolocation } from '../../src/device/types';
import { DateTimePicker } from './DateTimePicker';
import { createFakeFiles } from './files';
import { MarkerMap } from './MarkerMap';
import { createFakeNetwork } from './network';
import { createFakeNfc } from './nfc';
import { createFakePhotoPicker } from './photoPicker';
import { createFakeScanner } from './scanner';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeSocialSignIn } from './socialSignIn';
import { FakeDeviceControls, type FakeDeviceOptions, IS_BROWSER } from './state';

export type FakeDevice = Device & { controls: FakeDeviceControls };

function createFakeLocation(controls: FakeDeviceControls): Geolocation {
  return {
    getPermission: async () => controls.options.locationPermission,
    async getPosition() {
      const status = controls.requestPermission('locationPermission');
      if (status !== 'granted') return { status };
      const { position } = controls.options;
      return typeof position === 'string' ? { status: position } : { status: 'located', position };
    },
  };
}

function createFakeOverride(
  controls: FakeDeviceControls,
  flag: 'isScreenProtected' | 'isBrightnessFull',
) {
  return createDisplayOverride({
    enable: async () => void (controls[flag] = true),
    disable: async () => void (controls[flag] = false),
  });
}

/** A device for the browser preview and for Jest. */
export function createFakeDevice(options: Partial<FakeDeviceOptions> = {}): FakeDevice {
  const controls = new FakeDeviceControls(options);
  return {
    controls,
    scanner: createFakeScanner(controls),
    nfc: createFakeNfc(controls),
    maps: {
      get isAvailable() {
        return controls.options.isMapAvailable;
      },
      MarkerMap,
    },
    location: createFakeLocation(controls),
    secureStorage: createFakeSecureStorage(controls),
    screenProtection: createFakeOverride(controls, 'isScreenProtected'),
    fullBrightness: createFakeOverride(controls, 'isBrightnessFull'),
    DateTimePicker,
    socialSignIn: createFakeSocialSignIn(controls),
    photoPicker: createFakePhotoPicker(controls),
    files: createFakeFiles(controls),
    network: createFakeNetwork(controls),
    localization: {
      getLanguageCodes: () => controls.options.languageCodes,
      getTimeZone: () => controls.options.timeZone,
    },
    async copyText(text) {
      controls.clipboardText = text;
      // Headless browsers refuse clipboard access by default.
      if (IS_BROWSER) await navigator.clipboard?.writeText(text).catch(() => undefined);
    },
    playHaptic: (feedback) => void controls.haptics.push(feedback),
    setAppearance: (appearance) => void (controls.appearance = appearance),
    openSettings() {
      controls.openSettingsCount += 1;
    },
  };
}
