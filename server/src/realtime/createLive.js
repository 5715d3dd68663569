import { LIMITS } from '@pinfolk/common/limits';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { openPool } from '../db/pool.js';
import { createRelay } from './relay.js';
import { serveSockets } from './serveSockets.js';

/**
 * Reaches members' phones, whichever server process holds their sockets. Call it only after a commit.
 * A room is a member's id, a session's id, or a name that a feature has joined sockets to.
 * @typedef {object} Live
 * @property {(room: string, event: string, payload: unknown) => void} send
 * @property {(room: string) => void} disconnect
 * @property {(name: string, payload: unknown) => void} signal Runs the features' `signals[name]` in every process.
 * @property {(room: string) => import('socket.io').Socket[]} socketsHere This process's sockets in a room.
 * @property {(server: import('node:http').Server) => void} attach
 * @property {() => Promise<void>} close Closes the attached HTTP server too, once its requests are answered.
 */

/** @returns {Live} */
export function createLive(ctx, authenticate) {
  const pool = openPool(ctx, 2);
  const report = (error) => ctx.log.error({ error }, 'live update failed');
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBytes,
    adapter: createAdapter(pool, { payloadThreshold: 7900, errorHandler: report }),
  });
  serveSockets(ctx, io, authenticate);

  const signalTables = [
    {
      send: (_ctx, [room, event, payload]) => io.local.to(room).emit(event, payload),
      disconnect: (_ctx, room) => io.local.in(room).disconnectSockets(true),
    },
    ...ctx.features.flatMap((feature) => feature.signals ?? []),
  ];
  const handleSignal = async (name, payload) => Promise.all(signalTables.map((table) => table[name]?.(ctx, payload)));
  const signal = createRelay(ctx, io, (name, payload) => handleSignal(name, payload).catch(report));

  return {
    signal,
    send: (room, event, payload) => signal('send', [room, event, payload]),
    disconnect: (room) => signal('disconnect', room),
    socketsHere: (room) => [...(io.sockets.adapter.rooms.get(room) ?? [])].map((id) => io.sockets.sockets.get(id)),
    attach: (server) => io.attach(server),
    async close() {
      await io.close();
      await pool.end();
    },
  };
}
