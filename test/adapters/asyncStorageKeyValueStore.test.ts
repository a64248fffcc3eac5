import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAsyncStorageKeyValueStore } from '../../src/adapters/asyncStorageKeyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('an absent key reads as null', async () => {
  expect(await createAsyncStorageKeyValueStore().getItem('absent')).toBeNull();
});

test('a value outlives the store instance', async () => {
  await createAsyncStorageKeyValueStore().setItem('profile', '{}');

  expect(await createAsyncStorageKeyValueStore().getItem('profile')).toBe('{}');
});

test('a failed write rejects', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

  await expect(createAsyncStorageKeyValueStore().setItem('key', '')).rejects.toThrow('disk full');
});
