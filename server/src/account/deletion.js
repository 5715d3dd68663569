import { conflict, signedOut } from '../errors.js';
import { runMemberHooks } from '../members/memberHooks.js';
import { lockMemberEvents } from '../seats/memberEvents.js';

/** @returns {Promise<import('../features.js').DeletionNotice[]>} */
async function collectNotices(ctx, memberId, transaction) {
  const notices = [];
  for (const { deletionNotices } of ctx.features) {
    if (deletionNotices) notices.push(...(await deletionNotices(ctx, memberId, transaction)));
  }
  return notices;
}

/** Lists what deleting the account would lose now, and what blocks the deletion. */
export async function listDeletionNotices(ctx, memberId) {
  const notices = await ctx.db.transaction((transaction) => collectNotices(ctx, memberId, transaction));
  return { items: notices.map(({ code, message, blocking = false }) => ({ code, message, blocking })) };
}

/** Deletes the member and, by cascade, their rows. Throws 409 with the first blocking notice. */
export function deleteAccount(ctx, memberId) {
  return ctx.db.transaction(async (transaction) => {
    await lockMemberEvents(ctx, memberId, transaction);
    // FOR UPDATE also blocks inserts that reference the member, so no ticket or order can appear after its hook ran.
    const member = await ctx.models.Member.findByPk(memberId, { lock: transaction.LOCK.UPDATE, transaction });
    if (!member) throw signedOut();

    const notices = await collectNotices(ctx, memberId, transaction);
    const blockingNotice = notices.find((notice) => notice.blocking);
    if (blockingNotice) throw conflict(blockingNotice.code, blockingNotice.message);

    await runMemberHooks(ctx, 'onDelete', memberId, transaction);
    await member.destroy({ transaction });
  });
}
