import * as ExpoLocation from 'expo-location';
import { AppState } from 'react-native';

/** @typedef {'undetermined' | 'granted' | 'approximate' | 'denied'} LocationPermission */

/**
 * The phone's position, while the app is in the foreground.
 * @typedef {object} Location
 * @property {() => Promise<LocationPermission>} request Shows the system's question, if it will still ask.
 * @property {(listener: (permission: LocationPermission) => void) => () => void} onPermission Hears the permission now,
 *   and whenever it may have changed, until told to stop.
 * @property {(listener: (fix?: import('@pinfolk/common/geo').Position) => void) => () => void} watch Hears each fix
 *   until told to stop, and `undefined` when the phone cannot get one.
 */

const WATCH_OPTIONS = {
  accuracy: ExpoLocation.Accuracy.High,
  distanceInterval: 25,
  timeInterval: 10_000,
  // Android's dialog sends the app to the background, whose return starts a new watch, which would ask again.
  mayShowUserSettingsDialog: false,
};

function readPermission({ granted, status, android, ios }) {
  if (!granted) return status;
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

/** @type {Location} */
export const location = {
  request: async () => readPermission(await ExpoLocation.requestForegroundPermissionsAsync()),

  onPermission(listener) {
    const check = async () => listener(readPermission(await ExpoLocation.getForegroundPermissionsAsync()));
    check();
    // It can change only in the phone's settings, and so only while the app is away.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => subscription.remove();
  },

  watch(listener) {
    const starting = ExpoLocation.watchPositionAsync(WATCH_OPTIONS, ({ coords }) =>
      listener({ lat: coords.latitude, lng: coords.longitude }),
    ).catch(() => void listener(undefined));
    return () => void starting.then((subscription) => subscription?.remove());
  },
};
