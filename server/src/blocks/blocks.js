/**
 * An SQL condition that holds unless either member has blocked the other, on any face.
 * @param {string} a An SQL expression for a member's id: a `$name`, or a column with its table's name.
 * @param {string} b The same for the other member.
 */
export const notBlockedSql = (a, b) => `(
  not exists (select from blocks where blocker_id = ${a} and blocked_id = ${b})
  and not exists (select from blocks where blocked_id = ${a} and blocker_id = ${b}))`;

export async function isBlocked({ db }, aId, bId, transaction) {
  const [{ clear }] = await db.rows(`select ${notBlockedSql('$aId', '$bId')} as clear`, { aId, bId }, transaction);
  return !clear;
}
