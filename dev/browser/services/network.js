const EVENTS = ['online', 'offline'];

/** @type {import('@pinfolk/app/services/device/network').Network} */
export const network = {
  onChange(listener) {
    EVENTS.forEach((event) => window.addEventListener(event, listener));
    // As on a phone, a new listener hears the present state.
    listener();
    return () => EVENTS.forEach((event) => window.removeEventListener(event, listener));
  },
};
