import { Logger, parseCronItems, run } from 'graphile-worker';
import pg from 'pg';

const CONCURRENCY = 4;

/** Without these listeners, a dropped connection would be an uncaught exception. */
function openPool({ settings, log }) {
  const pool = new pg.Pool({ connectionString: settings.DATABASE_URL, max: CONCURRENCY, keepAlive: true });
  const logError = (error) => log.warn({ error }, 'job queue connection lost');
  return pool.on('error', logError).on('connect', (client) => client.on('error', logError));
}

const createTask = (ctx, name, handler) => async (payload) => {
  try {
    await handler(ctx, payload);
  } catch (error) {
    ctx.log.error({ job: name, error }, 'job failed');
    // The queue stores the thrown message, and the original could contain a contact.
    throw new Error('See the server log');
  }
};

/** Runs the features' jobs, and each of their sweeps once a minute, in whichever server process is free. */
export async function startWorker(ctx) {
  const getHandlers = (kind) => ctx.features.flatMap((feature) => Object.entries(feature[kind] ?? {}));
  const sweeps = getHandlers('sweeps');
  const tasks = [...getHandlers('jobs'), ...sweeps].map(([name, handler]) => [name, createTask(ctx, name, handler)]);

  const pool = openPool(ctx);
  const runner = await run({
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    // Only batched job results are retried during a database outage. An unbatched one is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => level === 'error' && ctx.log.warn(message)),
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(
      sweeps.map(([task]) => ({ task, match: '* * * * *', options: { maxAttempts: 1, jobKey: task } })),
    ),
  });

  return {
    async stop() {
      await runner.stop();
      await pool.end();
    },
  };
}
