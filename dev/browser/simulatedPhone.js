import { moveBy } from '@pinfolk/common/geo';
import { phoneNumber } from './addresses';

/**
 * What the dev panel controls about a phone.
 * @typedef {object} Conditions
 * @property {{ lat: number, lng: number }} position
 * @property {'undetermined' | 'granted' | 'approximate' | 'denied'} permission To use that position.
 * @property {boolean} hasFix Whether the phone has found out where it is.
 */

export const TOWN_CENTRE = { lat: 41.8835, lng: -87.6285 };

// Phones start apart, so that one's pin does not cover another's own position.
const PHONE_SPACING_KM = 0.3;

const signInChannel = new BroadcastChannel('sign-in');

const getDefaultConditions = (number) => ({
  position: number === 1 ? TOWN_CENTRE : moveBy(TOWN_CENTRE, 0, -PHONE_SPACING_KM * (number - 1)),
  permission: 'undetermined',
  hasFix: true,
});

/** Calls `listener` whenever any phone stores new tokens. Returns a function that unsubscribes. */
export function subscribeToSignIns(listener) {
  const channel = new BroadcastChannel(signInChannel.name);
  channel.addEventListener('message', listener);
  return () => channel.close();
}

/** One phone's share of this browser's storage. The panel and the phone's frame both see it. */
export function simulatedPhone(number) {
  const area = (name) => {
    const prefix = `phone${number}:${name}:`;
    return {
      getItem: async (key) => localStorage.getItem(prefix + key),
      setItem: async (key, value) => localStorage.setItem(prefix + key, value),
      removeItem: async (key) => localStorage.removeItem(prefix + key),
      getAllKeys: async () =>
        Object.keys(localStorage)
          .filter((key) => key.startsWith(prefix))
          .map((key) => key.slice(prefix.length)),
    };
  };
  const keychain = area('keychain');
  const conditionsKey = `phone${number}:conditions`;
  const conditions = () => ({ ...getDefaultConditions(number), ...JSON.parse(localStorage.getItem(conditionsKey)) });

  return {
    storage: area('storage'),
    tokenStore: {
      load: async () => JSON.parse(await keychain.getItem('tokens')),
      async save(tokens) {
        await keychain.setItem('tokens', JSON.stringify(tokens));
        signInChannel.postMessage(number);
      },
      clear: () => keychain.removeItem('tokens'),
    },

    /** @type {() => Conditions} */
    conditions,

    changeConditions(change) {
      localStorage.setItem(conditionsKey, JSON.stringify({ ...conditions(), ...change }));
      // The browser tells every window but this one.
      window.dispatchEvent(new StorageEvent('storage', { key: conditionsKey }));
    },

    onConditions(listener) {
      const onStorage = ({ key }) => key === conditionsKey && listener(conditions());
      window.addEventListener('storage', onStorage);
      return () => window.removeEventListener('storage', onStorage);
    },
  };
}

/** The phone that this page is. */
export const thisPhone = simulatedPhone(phoneNumber);
