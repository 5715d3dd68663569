/** Locks and returns the member's row, or null. This serialises moderation of one member with their account deletion. */
export const lockMember = ({ models }, memberId, transaction) =>
  models.Member.findByPk(memberId, { lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
