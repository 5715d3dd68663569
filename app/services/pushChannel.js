/**
 * Delivers a member's activity to the phone, where it is shown as a system notification. It is optional: with no
 * channel, activity is shown as an in-app banner.
 * @typedef {object} PushChannel
 * @property {() => Promise<void>} register Starts delivery for the signed-in member.
 * @property {(listener: (activity: import('./activity').Activity) => void) => () => void} onMessage Returns a function
 *   that removes `listener`.
 * @property {() => Promise<void>} unregister Stops delivery.
 */

/**
 * What an entry point passes as `services.createPushChannel`.
 * @typedef {(connections: { api: import('./api').Api, realtime: import('./realtime').Realtime }) => PushChannel} CreatePushChannel
 */

export {};
