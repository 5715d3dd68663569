/**
 * Queues a feature's job. It commits or rolls back with `transaction`, and is retried with backoff while it throws.
 * @param {Record<string, unknown>} payload Stored in clear, so it holds ids and never text.
 */
export async function addJob({ db }, name, payload, transaction) {
  const bind = { name, payload: JSON.stringify(payload) };
  await db.rows('select 1 from graphile_worker.add_job($name, $payload::json)', bind, transaction);
}
