import AsyncStorage from '@react-native-async-storage/async-storage';

import { secureStorage } from './secureStorage';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));

beforeEach(() => secureStorage.setItem('refreshToken', 'secret'));

test('returns a stored value', async () => {
  expect(await secureStorage.getItem('refreshToken')).toBe('secret');
});

test('removes a value', async () => {
  await secureStorage.removeItem('refreshToken');

  expect(await secureStorage.getItem('refreshToken')).toBeNull();
});

test('deletes a value that an earlier installation left in the keychain', async () => {
  await AsyncStorage.clear();

  expect(await secureStorage.getItem('refreshToken')).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
