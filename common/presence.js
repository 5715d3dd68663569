import { MINUTE } from './time.js';

/** How long a pin outlives its last update: on the server, and in the copy that a phone keeps for use offline. */
export const PIN_LIFETIME = 15 * MINUTE;
