import * as ExpoLocation from 'expo-location';
import { AppState } from 'react-native';
import { links } from './links';

/** @typedef {'undetermined' | 'granted' | 'approximate' | 'denied'} LocationPermission */

/**
 * Foreground access to the device's position. `onPermission` and `watch` each return an unsubscribe function.
 * @typedef {object} Location
 * @property {() => Promise<LocationPermission>} request Shows the system prompt, or opens the system settings if the
 *   prompt can no longer be shown.
 * @property {(listener: (permission: LocationPermission) => void) => () => void} onPermission Calls `listener` with the
 *   current permission, and again whenever it may have changed.
 * @property {(listener: (fix?: import('@pinfolk/common/geo').Position) => void) => () => void} watch Calls `listener`
 *   with each fix, or with `undefined` if positioning is unavailable.
 */

const WATCH_OPTIONS = {
  accuracy: ExpoLocation.Accuracy.High,
  distanceInterval: 25,
  timeInterval: 10_000,
  // Android's dialog backgrounds the app. Returning restarts the watch, which would show the dialog in a loop.
  mayShowUserSettingsDialog: false,
};

function parsePermission({ granted, status, android, ios }) {
  if (!granted) return status;
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

/** @type {Location} */
export const location = {
  async request() {
    const current = await ExpoLocation.getForegroundPermissionsAsync();
    if (current.canAskAgain) return parsePermission(await ExpoLocation.requestForegroundPermissionsAsync());
    await links.openSettings();
    return parsePermission(current);
  },

  onPermission(listener) {
    const checkPermission = async () => listener(parsePermission(await ExpoLocation.getForegroundPermissionsAsync()));
    checkPermission();
    // The system settings can change the permission only while the app is inactive.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') checkPermission();
    });
    return () => subscription.remove();
  },

  watch(listener) {
    const handleFix = ({ coords }) => listener({ lat: coords.latitude, lng: coords.longitude });
    const handleError = () => listener(undefined);
    // Android reports a failure by rejecting, and iOS through the error callback.
    const pendingSubscription = ExpoLocation.watchPositionAsync(WATCH_OPTIONS, handleFix, handleError).catch(
      handleError,
    );
    return () => {
      pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
