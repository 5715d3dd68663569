import { createHash } from 'node:crypto';
import { createServer } from '@pinfolk/server/createServer';
import { openDatabase } from '@pinfolk/server/db/database';
import { createPayPal } from '@pinfolk/server/gateways/paypal';
import { createKeyring } from '@pinfolk/server/keyring';
import { createLog } from '@pinfolk/server/log';
import { readSettings } from '@pinfolk/server/settings';
import cors from 'cors';
import express from 'express';
import { startMovableClock } from './clock.js';
import { DEV_DATABASE_URL, ensureDatabase } from './database.js';
import { devRoutes } from './devRoutes.js';
import { createInbox } from './inbox.js';
import { startPayPal } from './paypal/index.js';
import { createOrderStore } from './paypal/store.js';

// Fixed, so that several dev servers can share a database. It protects nothing.
const DEV_KEY = createHash('sha256').update('Pinfolk development key').digest('base64');

function devSettings(environment) {
  const settings = readSettings({
    PUBLIC_URL: `http://localhost:${environment.PORT || 3000}`,
    SECRET_KEYS: DEV_KEY,
    SMTP_URL: 'smtp://inbox.invalid',
    MAIL_FROM: 'hello@pinfolk.example',
    SUPPORT_EMAIL: 'help@pinfolk.example',
    TERMS_URL: 'https://pinfolk.example/terms',
    PRIVACY_URL: 'https://pinfolk.example/privacy',
    ...environment,
    DATABASE_URL: environment.DATABASE_URL || DEV_DATABASE_URL,
  });
  // A phone reaches the dev server over plain http, which the checks refuse anywhere but on loopback.
  return environment.DEV_HOST
    ? { ...settings, PUBLIC_URL: `http://${environment.DEV_HOST}:${settings.PORT}` }
    : settings;
}

/**
 * The real server, with stand-ins for mail, SMS, PayPal and the clock.
 * @param {object} options
 * @param {Record<string, string>} options.environment Settings that differ from the dev defaults.
 * @param {import('pino').Logger} [options.log]
 * @param {(message: object) => void} [options.onSend] Hears each mail and SMS.
 * @param {(ctx: object) => Promise<() => unknown>} [options.populate] Runs before listening, and gives its own undoing.
 * @param {string} [options.appDirectory] An export of the browser entry, to serve at `/`.
 */
export async function startDevServer({
  environment,
  log = createLog(undefined, 'warn'),
  onSend,
  populate,
  appDirectory,
}) {
  const settings = devSettings(environment);
  await ensureDatabase(settings.DATABASE_URL);
  const db = openDatabase(settings.DATABASE_URL);
  const clock = await startMovableClock(db);
  const inbox = await createInbox(db, createKeyring(settings.SECRET_KEYS), onSend);
  const paypal = await startPayPal({ store: await createOrderStore(db), clock, publicUrl: settings.PUBLIC_URL });
  if (!environment.PAYPAL_API_URL) Object.assign(settings, paypal.settings);

  const server = await createServer({
    settings,
    log,
    clock,
    mail: inbox,
    sms: inbox,
    payments: createPayPal(settings),
  });
  const stopPopulating = await populate?.(server.ctx);

  const front = express()
    .use(cors({ exposedHeaders: '*', maxAge: 7200 }))
    .use(paypal.approvalRouter)
    .use('/dev', devRoutes(server.ctx, inbox));
  if (appDirectory) front.use(express.static(appDirectory));
  await server.listen(front.use(server.api));

  return {
    url: settings.PUBLIC_URL,
    ctx: server.ctx,
    inbox,
    paypal,
    async close() {
      await stopPopulating?.();
      await server.close();
      await paypal.close();
      await clock.stop();
      await db.close();
    },
  };
}
