import { setTimeout as sleep } from 'node:timers/promises';
import { openPubSub } from '../db/pubSub.js';

// Long enough for a busy server to send one NOTIFY instead of many, and too short for a member to notice.
const FLUSH_DELAY_MS = 5;
const CLOSE_TIMEOUT_MS = 2000;

/**
 * Relays signals between server processes. Batches pass through PostgreSQL, so they are encrypted.
 * @param {object} handlers
 * @param {(name: string, payload: unknown) => void} handlers.onSignal Runs in every process, the sender included.
 * @param {() => void} handlers.onSignalsLost Runs after a period in which other processes' signals were not received.
 */
export async function openRelay(ctx, { onSignal, onSignalsLost }) {
  const pendingSignals = [];
  let activeFlush;

  function receiveBatch(ciphertext) {
    try {
      for (const [name, payload] of JSON.parse(ctx.keys.open('relay', ciphertext))) onSignal(name, payload);
    } catch (error) {
      ctx.log.error({ error }, 'could not decrypt a relayed batch');
    }
  }

  const pubSub = await openPubSub(ctx, { onMessage: receiveBatch, onReconnect: onSignalsLost });

  async function flushSignals() {
    while (pendingSignals.length > 0) {
      await sleep(FLUSH_DELAY_MS);
      await pubSub.publish(ctx.keys.seal('relay', JSON.stringify(pendingSignals.splice(0))));
    }
    activeFlush = undefined;
  }

  return {
    sendSignal(name, payload) {
      pendingSignals.push([name, payload]);
      activeFlush ??= flushSignals();
      onSignal(name, payload);
    },

    async close() {
      await Promise.race([activeFlush, sleep(CLOSE_TIMEOUT_MS, undefined, { ref: false })]);
      await pubSub.close();
    },
  };
}
