import { SECOND } from '@pinfolk/common/time';
import { parseInput, tooMany } from '../errors.js';
import { refusalFor } from '../failures.js';
import { bearerToken } from '../http/bearerToken.js';

/**
 * An event that phones send. It is acknowledged with what `handle` returns, or with `{ error }`.
 * @typedef {object} SocketEvent
 * @property {import('zod').ZodType} body
 * @property {(ctx: object, call: { memberId: string, body: any, socket: import('socket.io').Socket }) => unknown} handle
 */

const FLOOD = { window: 10 * SECOND, refuseAfter: 200, dropAfter: 1000 };

const getAccessToken = ({ headers, auth }) => bearerToken(headers) ?? auth.token;

function checkFlood(socket) {
  const { data } = socket;
  const now = Date.now();
  if (now >= data.windowEndsAt) Object.assign(data, { windowEndsAt: now + FLOOD.window, eventsInWindow: 0 });
  data.eventsInWindow += 1;
  if (data.eventsInWindow > FLOOD.dropAfter) socket.disconnect(true);
  if (data.eventsInWindow > FLOOD.refuseAfter) throw tooMany('You are sending too fast', data.windowEndsAt - now);
}

/** Admits signed-in sockets, and routes their events to the features. */
export function serveSockets(ctx, io, authenticate) {
  const events = new Map(ctx.features.flatMap((feature) => Object.entries(feature.socketEvents ?? {})));

  async function answer(socket, name, payload) {
    try {
      checkFlood(socket);
      const event = events.get(name);
      const call = event && { memberId: socket.data.memberId, body: parseInput(event.body, payload), socket };
      return (await event?.handle(ctx, call)) ?? {};
    } catch (error) {
      return { error: refusalFor(error, ctx.log).toJSON() };
    }
  }

  io.use(async (socket, next) => {
    try {
      const caller = await authenticate(ctx, getAccessToken(socket.handshake));
      socket.data = { ...caller, windowEndsAt: 0, eventsInWindow: 0 };
      next();
    } catch (error) {
      const refusal = refusalFor(error, ctx.log);
      next(Object.assign(new Error(refusal.message), { data: refusal.toJSON() }));
    }
  });

  io.on('connection', (socket) => {
    const { memberId, sessionId, expiresAt } = socket.data;
    socket.join([memberId, sessionId]);
    // A sign-out during the handshake found no socket in these rooms, so the token is checked again.
    authenticate(ctx, getAccessToken(socket.handshake)).catch(() => socket.conn.close());
    // The token is not checked after this, so the socket must not outlive it.
    const expiry = setTimeout(() => socket.disconnect(true), expiresAt - Date.now());
    socket.on('disconnect', () => clearTimeout(expiry));
    socket.onAny(async (name, ...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
      const result = await answer(socket, name, args[0]);
      acknowledge?.(result);
    });
  });
}
