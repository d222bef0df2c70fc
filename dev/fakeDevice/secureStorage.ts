import type { SecureStorage } from '../../src/device/types';
import { type FakeDeviceControls, IS_BROWSER } from './state';

const KEY_PREFIX = 'halba.dev.secure.';

export function createFakeSecureStorage({ secureValues }: FakeDeviceControls): SecureStorage {
  if (IS_BROWSER) {
    return {
      getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
      setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
      removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
    };
  }
  return {
    getItem: async (key) => secureValues.get(key) ?? null,
    setItem: async (key, value) => void secureValues.set(key, value),
    removeItem: async (key) => void secureValues.delete(key),
  };
}
