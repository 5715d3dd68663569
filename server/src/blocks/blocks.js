/**
 * Returns an SQL condition that is true unless either member has blocked the other, on any face.
 * @param {string} a An SQL expression for a member id: a `$name`, or a table-qualified column.
 * @param {string} b The same for the other member.
 */
export const notBlockedSql = (a, b) => `(
  not exists (select from blocks where blocker_id = ${a} and blocked_id = ${b})
  and not exists (select from blocks where blocked_id = ${a} and blocker_id = ${b}))`;

export async function isBlocked({ db }, aId, bId, transaction) {
  const sql = `select not ${notBlockedSql('$aId', '$bId')} as blocked`;
  const [{ blocked }] = await db.rows(sql, { aId, bId }, transaction);
  return blocked;
}
