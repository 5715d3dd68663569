import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const CHANNEL = 'pinfolk';
const RECONNECT_DELAY_MS = 500;

// NOTIFY rejects a payload of 8,000 bytes or more, so a message is sent as chunks, and an empty payload ends it.
// PostgreSQL delivers the notifications of one statement together and in order.
const CHUNK_PATTERN = /.{1,7900}/g;
const NOTIFY_CHUNKS = `select pg_notify('${CHANNEL}', chunk) from unnest($1::text[]) chunk`;

/**
 * Publish/subscribe between the server processes of one database, over LISTEN and NOTIFY. It reconnects by itself.
 * @param {object} handlers
 * @param {(message: Buffer) => void} handlers.onMessage Receives what other processes publish.
 * @param {() => void} handlers.onReconnect Messages published while the connection was down were not received.
 */
export async function openPubSub({ settings, log }, { onMessage, onReconnect }) {
  let client;
  let isClosed = false;

  async function openConnection() {
    const newClient = new pg.Client({
      connectionString: settings.DATABASE_URL,
      connectionTimeoutMillis: 5000,
      keepAlive: true,
    });
    const chunks = [];
    newClient.on('error', (error) => log.warn({ error }, 'pub/sub connection lost'));
    await newClient.connect();
    const [{ pid }] = (await newClient.query('select pg_backend_pid() as pid')).rows;
    newClient.on('notification', ({ processId, payload }) => {
      if (processId === pid) return;
      if (payload) chunks.push(payload);
      else onMessage(Buffer.from(chunks.splice(0).join(''), 'base64'));
    });
    await newClient.query(`listen ${CHANNEL}`);
    client = newClient.once('end', reopenConnection);
  }

  async function reopenConnection() {
    await sleep(RECONNECT_DELAY_MS, undefined, { ref: false });
    if (!isClosed) await openConnection().then(onReconnect, reopenConnection);
  }

  await openConnection();

  return {
    /** Retries until `message` is sent or the connection is closed. Await each call before making the next. */
    async publish(message) {
      const payloads = [...message.toString('base64').match(CHUNK_PATTERN), ''];
      while (!isClosed) {
        try {
          await client.query(NOTIFY_CHUNKS, [payloads]);
          return;
        } catch (error) {
          log.warn({ error }, 'pub/sub publish failed');
          await sleep(RECONNECT_DELAY_MS);
        }
      }
    },

    async close() {
      isClosed = true;
      await client.end();
    },
  };
}
