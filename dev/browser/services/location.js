import { thisPhone } from '../simulatedPhone';

function follow(listener) {
  listener(thisPhone.conditions());
  return thisPhone.onConditions(listener);
}

/**
 * The position and the permission that the dev panel sets.
 * @type {import('@pinfolk/app/services/device/location').Location}
 */
export const location = {
  async request() {
    if (thisPhone.conditions().permission === 'undetermined') thisPhone.changeConditions({ permission: 'granted' });
    return thisPhone.conditions().permission;
  },
  onPermission: (listener) => follow(({ permission }) => listener(permission)),
  watch: (listener) => follow(({ hasFix, position }) => listener(hasFix ? position : undefined)),
};
