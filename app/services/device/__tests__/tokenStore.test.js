import * as SecureStore from 'expo-secure-store';
import { tokenStore } from '../tokenStore';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

beforeEach(() => tokenStore.save(TOKENS));

test('load returns the saved tokens', async () => {
  expect(await tokenStore.load()).toEqual(TOKENS);
});

test('load returns null after clear', async () => {
  await tokenStore.clear();

  expect(await tokenStore.load()).toBeNull();
});

test('save uses a valid key and excludes the tokens from backups', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^[\w.-]+$/), expect.any(String), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
