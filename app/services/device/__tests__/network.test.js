import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

const network = createNetwork('https://pinfolk.example');

test('NetInfo probes the Pinfolk server, not its default host', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://pinfolk.example/health' }),
  );
});

test('onChange forwards NetInfo events', () => {
  const listener = jest.fn();
  network.onChange(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected: false });

  expect(listener).toHaveBeenCalledTimes(1);
});
