const ADD_JOBS = `
  select count(*) from graphile_worker.add_jobs(
    array(select json_populate_recordset(null::graphile_worker.job_spec, $jobs::json)))`;

/**
 * Queues the job `name` once for each of `payloads`. The jobs commit or roll back with `transaction`, and each is
 * retried with backoff while it throws.
 * @param {Record<string, unknown>[]} payloads Stored unencrypted, so they hold ids and never text.
 */
export async function addJobs({ db }, name, payloads, transaction) {
  if (payloads.length === 0) return;
  const jobs = JSON.stringify(payloads.map((payload) => ({ identifier: name, payload })));
  await db.rows(ADD_JOBS, { jobs }, transaction);
}

export const addJob = (ctx, name, payload, transaction) => addJobs(ctx, name, [payload], transaction);
