const ADD_JOBS = `
  select count(*) from graphile_worker.add_jobs(
    array(select json_populate_recordset(null::graphile_worker.job_spec, $jobs::json)))`;

/** Like `addJob`, for many payloads in one statement. */
export async function addJobs({ db }, name, payloads, transaction) {
  if (payloads.length === 0) return;
  const jobs = JSON.stringify(payloads.map((payload) => ({ identifier: name, payload })));
  await db.rows(ADD_JOBS, { jobs }, transaction);
}
