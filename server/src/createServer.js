import { once } from 'node:events';
import { authenticate } from './auth/authenticate.js';
import { openDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { features } from './features.js';
import { createApi } from './http/createApi.js';
import { createHttpServer } from './http/createHttpServer.js';
import { createLimiter } from './http/limiter.js';
import { startWorker } from './jobs/startWorker.js';
import { createKeyring } from './keyring.js';
import { createLive } from './realtime/createLive.js';

// Proxies usually reuse an idle connection for 60 s. Closing it sooner, as Node does after 5 s, fails a request in transit.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

const SHUTDOWN_TIMEOUT_MS = 25_000;

/**
 * Everything that touches the outside, handed in by an entry point.
 * @typedef {object} Surroundings
 * @property {Record<string, any>} settings From `readSettings`.
 * @property {import('./gateways/smtp.js').Mail} mail
 * @property {import('./gateways/sms.js').Sms} [sms]
 * @property {import('./gateways/paypal.js').Payments} payments
 * @property {{ now: () => Date }} clock The time for product rules. Tokens and abuse limits use real time.
 * @property {import('pino').Logger} log
 */

/**
 * The first argument of every operation.
 * @typedef {Surroundings & {
 *   features: import('./features.js').Feature[],
 *   db: import('./db/database.js').Database,
 *   models: Record<string, import('sequelize').ModelStatic<any>>,
 *   keys: ReturnType<typeof createKeyring>,
 *   limiter: ReturnType<typeof createLimiter>,
 *   live: import('./realtime/createLive.js').Live,
 * }} Context
 */

/**
 * Migrates the database, starts the job worker, and gives a server that is ready to listen.
 * @param {Surroundings} surroundings
 */
export async function createServer(surroundings) {
  const { DATABASE_URL, SECRET_KEYS, PORT, HOST } = surroundings.settings;
  const db = openDatabase(DATABASE_URL, features);
  await migrate(db, DATABASE_URL);

  const ctx = { ...surroundings, features, db, models: db.sequelize.models, keys: createKeyring(SECRET_KEYS) };
  ctx.limiter = createLimiter(ctx);
  ctx.live = await createLive(ctx, authenticate);
  const api = createApi(ctx, authenticate);
  const worker = await startWorker(ctx);
  const httpServer = createHttpServer(api, { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });

  return {
    ctx,
    api,

    /** @param {import('node:http').RequestListener} [handler] The API, or something that wraps it. */
    async listen(handler = api) {
      ctx.live.attach(httpServer.on('request', handler));
      await once(httpServer.listen({ port: PORT, host: HOST, backlog: 4096 }), 'listening');
    },

    /** Finishes the requests and jobs in flight, then closes every connection. */
    async close() {
      const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
      // A connection that has never sent a request does not count as idle.
      const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await worker.stop();
      await ctx.live.close();
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
      await db.close();
    },
  };
}
