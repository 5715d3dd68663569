import * as SecureStore from 'expo-secure-store';

/**
 * @typedef {{ accessToken: string, refreshToken: string }} Tokens
 * @typedef {object} TokenStore
 * @property {() => Promise<Tokens | null>} load
 * @property {(tokens: Tokens) => Promise<void>} save
 * @property {() => Promise<void>} clear
 */

const KEY = 'pinfolk.tokens';

// Kept out of backups, so that a session never moves to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** @type {TokenStore} */
export const tokenStore = {
  load: async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS)),
  save: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
