import { thisPhone } from '../simulatedPhone';
import { links } from './links';

function subscribeToConditions(listener) {
  listener(thisPhone.conditions());
  return thisPhone.onConditions(listener);
}

/**
 * Reports the position and the permission that are set in the dev panel.
 * @type {import('@pinfolk/app/services/device/location').Location}
 */
export const location = {
  async request() {
    const { permission } = thisPhone.conditions();
    if (permission === 'undetermined') thisPhone.changeConditions({ permission: 'granted' });
    if (permission === 'denied') await links.openSettings();
    return thisPhone.conditions().permission;
  },
  onPermission: (listener) => subscribeToConditions(({ permission }) => listener(permission)),
  watch: (listener) => subscribeToConditions(({ hasFix, position }) => listener(hasFix ? position : undefined)),
};
