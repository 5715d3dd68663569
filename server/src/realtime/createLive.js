import { LIMITS } from '@pinfolk/common/limits';
import { Server } from 'socket.io';
import { openRelay } from './relay.js';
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

/** @returns {Promise<Live>} */
export async function createLive(ctx, authenticate) {
  const io = new Server({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: LIMITS.jsonBytes });
  serveSockets(ctx, io, authenticate);

  const handlerTables = [
    {
      send: (_ctx, [room, event, payload]) => io.to(room).emit(event, payload),
      disconnect: (_ctx, room) => io.in(room).disconnectSockets(true),
    },
    ...ctx.features.flatMap((feature) => feature.signals ?? []),
  ];

  async function handleSignal(name, payload) {
    try {
      await Promise.all(handlerTables.map((handlers) => handlers[name]?.(ctx, payload)));
    } catch (error) {
      ctx.log.error({ signal: name, error }, 'signal handler failed');
    }
  }

  // A client whose transport closes reconnects, authenticates again and fetches what it missed.
  function closeTransports() {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }

  const relay = await openRelay(ctx, { onSignal: handleSignal, onSignalsLost: closeTransports });

  return {
    signal: relay.sendSignal,
    send: (room, event, payload) => relay.sendSignal('send', [room, event, payload]),
    disconnect: (room) => relay.sendSignal('disconnect', room),
    socketsHere: (room) => [...(io.sockets.adapter.rooms.get(room) ?? [])].map((id) => io.sockets.sockets.get(id)),
    attach: (server) => io.attach(server),
    async close() {
      await io.close();
      await relay.close();
    },
  };
}
