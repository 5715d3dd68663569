/** @returns {import('@pinfolk/app/services/device').Storage} */
export function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

/** @returns {import('@pinfolk/app/services/device/tokenStore').TokenStore} */
export function createMemoryTokenStore(tokens = null) {
  return {
    load: async () => tokens,
    save: async (issued) => void (tokens = issued),
    clear: async () => void (tokens = null),
  };
}
