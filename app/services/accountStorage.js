const PREFIX = 'account:';

/**
 * One account's corner of the phone's storage. Once closed it ignores writes, so a late one cannot outlive a sign-out.
 * @param {import('./device').Storage} storage
 */
export function openAccountStorage(storage, memberId) {
  const keyOf = (name) => `${PREFIX}${memberId}:${name}`;
  let open = true;

  return {
    getItem: (name) => storage.getItem(keyOf(name)),
    setItem: async (name, value) => open && storage.setItem(keyOf(name), value),
    removeItem: (name) => storage.removeItem(keyOf(name)),
    close() {
      open = false;
    },
  };
}

/** Erases all that any account has kept on this phone. */
export async function wipeAccountStorage(storage) {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.filter((key) => key.startsWith(PREFIX)).map((key) => storage.removeItem(key)));
}
