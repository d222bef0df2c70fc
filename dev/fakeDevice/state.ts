import { Platform } from 'react-native';

import type {
  Coordinates,
  HapticFeedback,
  NfcStatus,
  PermissionStatus,
  SharedFile,
  SocialProvider,
  SocialSignInResult,
} from '../../src/device/types';

export const IS_BROWSER = Platform.OS === 'web';
const OPTIONS_STORAGE_KEY = 'halba.dev.device';

export interface AvailableCode {
  label: string;
  type: 'qr' | 'nfc';
  value: string;
}

export interface FakeDeviceOptions {
  /** An `undetermined` permission is granted on request. */
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  photoPermission: PermissionStatus;
  nfcStatus: NfcStatus;
  position: Coordinates | 'unavailable' | 'timeout';
  isMapAvailable: boolean;
  /** In a browser, `navigator.onLine` must be true as well. */
  isOnline: boolean;
  languageCodes: string[];
  timeZone: string;
  socialProviders: SocialProvider[];
  /** Replaces the authorization flow. An `Error` is thrown. */
  socialSignInResult?: SocialSignInResult | Error;
  listCodes: () => Promise<AvailableCode[]>;
}

export interface SharedFileRecord extends SharedFile {
  content?: string;
  url?: string;
  headers?: Record<string, string>;
}

const DEFAULT_OPTIONS: FakeDeviceOptions = {
  cameraPermission: 'granted',
  locationPermission: 'granted',
  photoPermission: 'granted',
  nfcStatus: 'unsupported',
  position: { lat: 46.7712, lng: 23.5897 },
  isMapAvailable: true,
  isOnline: true,
  languageCodes: IS_BROWSER ? navigator.languages.map((tag) => tag.slice(0, 2)) : ['en'],
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  socialProviders: ['apple', 'google'],
  listCodes: async () => [],
};

function readStoredOptions(): Partial<FakeDeviceOptions> {
  return IS_BROWSER ? JSON.parse(localStorage.getItem(OPTIONS_STORAGE_KEY) ?? '{}') : {};
}

/** The fake device's options, its inputs, and a record of what the app did with it. */
export class FakeDeviceControls {
  readonly sharedFiles: SharedFileRecord[] = [];
  readonly haptics: HapticFeedback[] = [];
  readonly secureValues = new Map<string, string>();
  clipboardText: string | null = null;
  openSettingsCount = 0;
  appearance = 'system';
  isScreenProtected = false;
  isBrightnessFull = false;

  readonly optionListeners = new Set<() => void>();
  readonly codeListeners = new Set<(value: string) => void>();
  readonly tagListeners = new Set<(uid: string) => void>();

  private readonly initialOptions: Partial<FakeDeviceOptions>;
  private readonly changedOptions: Partial<FakeDeviceOptions> = {};

  constructor(initialOptions: Partial<FakeDeviceOptions>) {
    this.initialOptions = initialOptions;
  }

  get options(): FakeDeviceOptions {
    return {
      ...DEFAULT_OPTIONS,
      ...this.initialOptions,
      ...readStoredOptions(),
      ...this.changedOptions,
    };
  }

  configure(options: Partial<FakeDeviceOptions>): void {
    Object.assign(this.changedOptions, options);
    this.optionListeners.forEach((listener) => listener());
  }

  /** Delivers one camera frame with the QR code `value`, if the camera is on. */
  showCode(value: string): void {
    this.codeListeners.forEach((listener) => listener(value));
  }

  /** Answers a pending NFC read. */
  presentTag(uid: string): void {
    this.tagListeners.forEach((listener) => listener(uid));
  }

  requestPermission(name: 'cameraPermission' | 'locationPermission' | 'photoPermission') {
    const status = this.options[name];
    if (status !== 'undetermined') return status;
    this.configure({ [name]: 'granted' });
    return 'granted';
  }
}
