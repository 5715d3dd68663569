import * as Linking from 'expo-linking';
import * as ExpoLocation from 'expo-location';
import { AppState } from 'react-native';
import { location } from '../location';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', { ...GRANTED, ios: { accuracy: 'full' } }],
  ['approximate', { ...GRANTED, ios: { accuracy: 'reduced' } }],
  ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }],
  ['denied', DENIED],
])('request returns %p for %j', async (expected, response) => {
  ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.request()).toBe(expected);
  expect(Linking.openSettings).not.toHaveBeenCalled();
});

test('request opens the system settings when the prompt can no longer be shown', async () => {
  ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue(DENIED);

  expect(await location.request()).toBe('denied');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('onPermission reads the permission again when the app becomes active', async () => {
  ExpoLocation.getForegroundPermissionsAsync.mockResolvedValueOnce(GRANTED).mockResolvedValueOnce(DENIED);
  const listener = jest.fn();
  location.onPermission(listener);

  const [[, handleStateChange]] = AppState.addEventListener.mock.calls;
  handleStateChange('active');
  await flushPromises();

  expect(listener.mock.calls).toEqual([['granted'], ['denied']]);
});

test('watch reports only the latitude and longitude of a fix', () => {
  ExpoLocation.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  const listener = jest.fn();
  location.watch(listener);

  const [[, handleFix]] = ExpoLocation.watchPositionAsync.mock.calls;
  handleFix({ coords: { latitude: 41.88, longitude: -87.63, altitude: 180 }, timestamp: 1 });

  expect(listener).toHaveBeenCalledWith({ lat: 41.88, lng: -87.63 });
});

test('watch reports undefined when positioning cannot start', async () => {
  ExpoLocation.watchPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  const listener = jest.fn();
  location.watch(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledWith(undefined);
});

test('watch reports undefined when positioning fails after it has started', () => {
  ExpoLocation.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  const listener = jest.fn();
  location.watch(listener);

  const [[, , handleError]] = ExpoLocation.watchPositionAsync.mock.calls;
  handleError('Cannot obtain current location');

  expect(listener).toHaveBeenCalledWith(undefined);
});

test('unsubscribing before the watch has started still removes it', async () => {
  const subscription = { remove: jest.fn() };
  ExpoLocation.watchPositionAsync.mockResolvedValue(subscription);
  const stopWatching = location.watch(jest.fn());
  stopWatching();
  await flushPromises();

  expect(subscription.remove).toHaveBeenCalled();
});
