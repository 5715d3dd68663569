import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';

const PATIENCE_MS = 5000;
const RETRY_MS = 2000;

/**
 * Gives a function to call on any hint that the connection changed. It asks the server, tells the app through TanStack
 * Query's `onlineManager`, and keeps asking until the server answers.
 */
export function createReachabilityCheck(apiUrl) {
  let asking = false;
  let retry;

  return async function check() {
    if (asking) return;
    asking = true;
    clearTimeout(retry);
    const online = await axios.get(`${apiUrl}/health`, { timeout: PATIENCE_MS }).then(
      ({ data }) => data.status === 'ok',
      () => false,
    );
    asking = false;
    onlineManager.setOnline(online);
    if (!online) retry = setTimeout(check, RETRY_MS);
  };
}
