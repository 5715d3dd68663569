import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { answerRequests } from '../../test/app/answerRequests';
import '../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { scheme: 'pinfolk', extra: { apiUrl: 'https://pinfolk.example' } },
}));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// These two require their native modules on import.
jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
// jest-expo has no mock of the Android modules of expo-notifications.
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

// The query cache's garbage collection timers would keep the Jest worker alive.
jest.useFakeTimers();

test('the production entry mounts with the device services and opens on sign-in', async () => {
  answerRequests({ 'GET /service': () => ({ phoneSignIn: true }) });
  const [[Root]] = registerRootComponent.mock.calls;

  render(<Root />);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
