import NetInfo from '@react-native-community/netinfo';

/**
 * @typedef {object} Network
 * @property {(listener: () => void) => () => void} onChange Hears each change of connection, until told to stop.
 */

/** @returns {Network} */
export function createNetwork(apiUrl) {
  // NetInfo would otherwise probe Google.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async ({ status }) => status === 200 });
  return { onChange: (listener) => NetInfo.addEventListener(() => listener()) };
}
