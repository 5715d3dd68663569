/**
 * Serialises the requests, matches and blocks of two members, and blocks their deletion until `transaction` ends.
 * @returns {Promise<boolean>} Whether both members exist.
 */
export async function lockPair({ db, models }, memberIds, transaction) {
  await db.lock(`pair:${memberIds.toSorted().join(':')}`, transaction);
  const members = await models.Member.findAll({
    where: { id: memberIds },
    attributes: ['id'],
    lock: transaction.LOCK.KEY_SHARE,
    transaction,
  });
  return members.length === memberIds.length;
}
