import { Logger, parseCronItems, run } from 'graphile-worker';
import { openPool } from '../db/pool.js';

/** Runs the features' jobs, and each of their sweeps once a minute, in whichever server process is free. */
export async function startWorker(ctx) {
  const entriesOf = (kind) => ctx.features.flatMap((feature) => Object.entries(feature[kind] ?? {}));
  const sweeps = entriesOf('sweeps');

  const asTask = (name, work) => async (payload) => {
    try {
      await work(ctx, payload);
    } catch (error) {
      ctx.log.error({ job: name, error }, 'job failed');
      // The queue stores what is thrown, and the real message could quote a contact.
      throw new Error('See the server log');
    }
  };

  const pool = openPool(ctx, 4);
  const runner = await run({
    pgPool: pool,
    concurrency: 4,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => level === 'error' && ctx.log.warn(message)),
    taskList: Object.fromEntries([...entriesOf('jobs'), ...sweeps].map(([name, work]) => [name, asTask(name, work)])),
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
