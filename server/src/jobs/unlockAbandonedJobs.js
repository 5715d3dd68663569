const UNLOCK_JOBS = `
  select graphile_worker.force_unlock_workers(
    array(select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '10 minutes'))`;

/** Requeues the jobs of a killed process. graphile-worker alone would leave them locked for four hours. */
export const unlockAbandonedJobs = ({ db }) => db.rows(UNLOCK_JOBS);
