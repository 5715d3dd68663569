import { launchLink } from '../addresses';
import { thisPhone } from '../simulatedPhone';

/** @type {import('@pinfolk/app/services/device/links').Links} */
export const links = {
  initial: async () => launchLink,

  /** Adding `#pinfolk://e/…` to the page's address is a link that arrives while the app runs. */
  onOpen(listener) {
    function handleHashChange() {
      listener(window.location.hash.slice(1));
      // Clearing the hash lets the same link arrive again.
      window.history.replaceState(null, '', window.location.pathname + window.location.search);
    }
    window.addEventListener('hashchange', handleHashChange);
    return () => window.removeEventListener('hashchange', handleHashChange);
  },

  open: async (url) => window.open(url, '_blank', 'noopener'),

  /** As if the member went to the phone's settings, allowed location, and came back. */
  openSettings: async () => thisPhone.changeConditions({ permission: 'granted' }),
};
