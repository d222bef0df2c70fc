import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a QR code is in the frame. */
  onCodeDetected: (value: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface Scanner {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Fills its parent. The camera runs for as long as this component is mounted. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}

export type NfcStatus = 'ready' | 'disabled' | 'unsupported';

export type NfcReadResult =
  { status: 'read'; uid: string } | { status: 'cancelled' | 'disabled' | 'unsupported' | 'failed' };

export interface Nfc {
  getStatus(): Promise<NfcStatus>;
  /** Waits for one tag and never rejects. `prompt` is the text of the system's sheet. */
  readTag(prompt: string): Promise<NfcReadResult>;
  /** Resolves a pending `readTag` as `cancelled`. */
  cancelRead(): void;
  openSettings(): void;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  title: string;
}

export interface MarkerMapProps {
  markers: readonly MapMarker[];
  /** The map fits its region to these points. Defaults to `markers`. */
  regionPoints?: readonly Coordinates[];
  selectedId: string | null;
  /** Called with `null` when the map is pressed outside a marker. */
  onSelect: (id: string | null) => void;
  userPosition?: Coordinates | null;
  isDark: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface Maps {
  /** False on Android without a Google Maps key, where `MarkerMap` renders nothing. */
  isAvailable: boolean;
  MarkerMap: ComponentType<MarkerMapProps>;
}

export type PositionResult =
  | { status: 'located'; position: Coordinates }
  | { status: 'denied' | 'blocked' | 'unavailable' | 'timeout' };

export interface Geolocation {
  getPermission(): Promise<PermissionStatus>;
  /** Requests the permission if needed, then waits up to 5 s for a position. Never rejects. */
  getPosition(): Promise<PositionResult>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A setting of the display that stays on while at least one caller holds it. */
export interface DisplayOverride {
  /** Turns the override on, and returns the function that releases this caller's hold. */
  acquire(): () => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Read and reported in the device's time zone. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** BCP 47 tag of the app's language. */
  locale: string;
  isDark: boolean;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  /** Called when the picker closes itself, as Android's dialog does. The parent unmounts it. */
  onClose: () => void;
}

export type SocialProvider = 'google' | 'apple';

export interface SocialProviderConfig {
  provider: SocialProvider;
  clientId: string;
  authorizationEndpoint: string;
  redirectUri: string;
}

export interface SocialCredential {
  provider: SocialProvider;
  code: string;
  codeVerifier?: string;
  nonce: string;
  displayName?: string;
}

export type SocialSignInResult =
  { status: 'authorized'; credential: SocialCredential } | { status: 'cancelled' };

export interface SocialSignIn {
  supportedProviders: readonly SocialProvider[];
  /** Rejects when the provider reports an error or the returned `state` does not match. */
  authorize(config: SocialProviderConfig): Promise<SocialSignInResult>;
}

export type PhotoSource = 'camera' | 'library';

export interface Photo {
  /** Source of an `Image` preview. */
  uri: string;
  appendTo(formData: FormData, fieldName: string): void;
  /** Deletes the app's copy of the photo. */
  discard(): void;
}

export type PhotoResult =
  { status: 'picked'; photo: Photo } | { status: 'cancelled' | 'denied' | 'blocked' | 'failed' };

export interface PhotoPicker {
  /** Resolves to a downscaled JPEG and never rejects. */
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
}

export interface SharedFile {
  fileName: string;
  mimeType: 'text/csv' | 'application/json' | 'application/pdf';
}

export interface FileSharing {
  shareText(file: SharedFile & { content: string }): Promise<void>;
  /** Streams `url` to a file, then shares it. Rejects on a status outside 2xx. */
  shareDownload(file: SharedFile & { url: string; headers: Record<string, string> }): Promise<void>;
  /** Renders `html` on A4 pages without margins. */
  sharePdf(file: { fileName: string; html: string }): Promise<void>;
  /** Deletes every file that was shared or picked. Call it at start-up and at sign-out. */
  clearTemporaryFiles(): void;
}

export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface Network {
  /** Calls `listener` with the current state and with every change, until unsubscribed. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Localization {
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  /** IANA name. */
  getTimeZone(): string;
}

/** Every capability of the phone that the app uses. The entry point supplies the implementation. */
export interface Device {
  scanner: Scanner;
  nfc: Nfc;
  maps: Maps;
  location: Geolocation;
  secureStorage: SecureStorage;
  screenProtection: DisplayOverride;
  fullBrightness: DisplayOverride;
  /** Visible for as long as it is mounted: inline on iOS, a dialog on Android. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  socialSignIn: SocialSignIn;
  photoPicker: PhotoPicker;
  files: FileSharing;
  network: Network;
  localization: Localization;
  copyText(text: string): Promise<void>;
  playHaptic(feedback: HapticFeedback): void;
  /** Sets the colour scheme of the system's dialogs and bars inside the app. */
  setAppearance(appearance: 'light' | 'dark' | 'system'): void;
  openSettings(): void;
}
