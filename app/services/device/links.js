import * as Linking from 'expo-linking';

/**
 * @typedef {object} Links
 * @property {() => Promise<string | null>} initial The link that started the app.
 * @property {(listener: (url: string) => void) => () => void} onOpen Hears links that arrive while it runs.
 * @property {(url: string) => Promise<unknown>} open Hands an address to the browser, or to the app that owns it.
 * @property {() => Promise<void>} openSettings Opens Pinfolk's page in the phone's settings.
 */

/** @type {Links} */
export const links = {
  initial: () => Linking.getInitialURL(),
  onOpen(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  open: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
