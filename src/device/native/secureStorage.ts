import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../types';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The iOS keychain outlives an uninstall and AsyncStorage does not, so a value without its marker
 * in AsyncStorage belongs to an earlier installation.
 */
function getMarkerKey(key: string) {
  return `halba.secureStorage.${key}`;
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    if (await AsyncStorage.getItem(getMarkerKey(key))) {
      return SecureStore.getItemAsync(key, OPTIONS);
    }
    await SecureStore.deleteItemAsync(key, OPTIONS);
    return null;
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
