import { setTimeout as sleep } from 'node:timers/promises';

const DUE_JOBS = `
  select 1 from graphile_worker.jobs
  where locked_at > now() - interval '30 seconds' or (locked_at is null and run_at <= now() and attempts < max_attempts)
  limit 1`;

/** Resolves once no job is due or running. */
export async function finishJobs({ db }) {
  while ((await db.rows(DUE_JOBS)).length > 0) await sleep(20);
}

/** Does now what the next minute's sweeps would do, and waits for the jobs that they make. */
export async function runSweeps(ctx) {
  for (const sweep of ctx.features.flatMap((feature) => Object.values(feature.sweeps ?? {}))) await sweep(ctx);
  await finishJobs(ctx);
}
