import { Platform } from 'react-native';

import { fullBrightness, screenProtection } from './display';

const mockDisplay = {
  systemBrightness: 0.4,
  windowBrightness: null as number | null,
  protectionKeys: new Set<string>(),
  isWindowReady: true,
};
const mockWaitForNativeCall = () => new Promise((resolve) => setTimeout(resolve, 10));

jest.mock('expo-brightness', () => ({
  async getBrightnessAsync() {
    await mockWaitForNativeCall();
    return mockDisplay.windowBrightness ?? mockDisplay.systemBrightness;
  },
  async setBrightnessAsync(value: number) {
    await mockWaitForNativeCall();
    const isIos = jest.requireActual('react-native').Platform.OS === 'ios';
    mockDisplay[isIos ? 'systemBrightness' : 'windowBrightness'] = value;
  },
  async restoreSystemBrightnessAsync() {
    await mockWaitForNativeCall();
    mockDisplay.windowBrightness = null;
  },
}));
jest.mock('expo-screen-capture', () => ({
  async preventScreenCaptureAsync(key: string) {
    await mockWaitForNativeCall();
    if (!mockDisplay.isWindowReady) throw new Error('The app has no key window yet');
    mockDisplay.protectionKeys.add(key);
  },
  async allowScreenCaptureAsync(key: string) {
    mockDisplay.protectionKeys.delete(key);
  },
}));

async function toggleRepeatedly(override: typeof fullBrightness) {
  for (const intervalMs of [0, 5, 15, 25, 5]) {
    const release = override.acquire();
    await jest.advanceTimersByTimeAsync(intervalMs);
    release();
    await jest.advanceTimersByTimeAsync(intervalMs);
  }
  await jest.runAllTimersAsync();
}

test('sets full brightness until it is released', async () => {
  const setting = Platform.OS === 'ios' ? 'systemBrightness' : 'windowBrightness';
  const release = fullBrightness.acquire();
  await jest.runAllTimersAsync();
  expect(mockDisplay[setting]).toBe(1);

  release();
  await jest.runAllTimersAsync();

  expect(mockDisplay).toMatchObject({ systemBrightness: 0.4, windowBrightness: null });
});

test('restores the original brightness after rapid toggling', async () => {
  await toggleRepeatedly(fullBrightness);

  expect(mockDisplay).toMatchObject({ systemBrightness: 0.4, windowBrightness: null });
});

test('allows screenshots again after rapid toggling', async () => {
  await toggleRepeatedly(screenProtection);

  expect(mockDisplay.protectionKeys.size).toBe(0);
});

test('holds one protection key until the last holder releases it', async () => {
  const releaseFirst = screenProtection.acquire();
  const releaseSecond = screenProtection.acquire();
  releaseFirst();
  await jest.runAllTimersAsync();
  expect(mockDisplay.protectionKeys.size).toBe(1);

  releaseSecond();
  await jest.runAllTimersAsync();

  expect(mockDisplay.protectionKeys.size).toBe(0);
});

test('protects the screen on the next attempt after a native failure', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  mockDisplay.isWindowReady = false;
  const releaseFailed = screenProtection.acquire();
  await jest.runAllTimersAsync();
  releaseFailed();
  mockDisplay.isWindowReady = true;

  const release = screenProtection.acquire();
  await jest.runAllTimersAsync();

  expect(mockDisplay.protectionKeys.size).toBe(1);
  release();
  await jest.runAllTimersAsync();
});
