/**
 * Takes the lock of `lockMember` on two members, in id order. It serialises their requests, matches and blocks with
 * each other, and with the suspension or deletion of either member.
 * @returns {Promise<boolean>} Whether both members exist.
 */
export async function lockPair({ models }, memberIds, transaction) {
  const members = await models.Member.findAll({
    where: { id: memberIds },
    attributes: ['id'],
    order: ['id'],
    lock: transaction.LOCK.NO_KEY_UPDATE,
    transaction,
  });
  return members.length === memberIds.length;
}
