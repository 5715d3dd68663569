import { launchLink } from '../addresses';
import { thisPhone } from '../simulatedPhone';

/** @type {import('@pinfolk/app/services/device/links').Links} */
export const links = {
  initial: async () => launchLink,

  /** Adding `#pinfolk://e/…` to the page's address is a link that arrives while the app runs. */
  onOpen(listener) {
    const onHash = () => listener(window.location.hash.slice(1));
    window.addEventListener('hashchange', onHash);
    return () => window.removeEventListener('hashchange', onHash);
  },

  open: async (url) => window.open(url, '_blank', 'noopener'),

  /** As if the member went to the phone's settings, allowed location, and came back. */
  openSettings: async () => thisPhone.changeConditions({ permission: 'granted' }),
};
