import { cast, col, Op, where } from 'sequelize';
import { notFound } from '../errors.js';
import { addJob } from '../jobs/addJobs.js';
import { contactOf } from '../members/contact.js';
import { runMemberHooks } from '../members/memberHooks.js';
import { lockMember } from '../members/members.js';
import { recordAction } from './auditLog.js';
import { findPageBySeq } from './paging.js';
import { presentOwnSuspension, presentSuspension } from './presenter.js';

const KEY_PURPOSE = 'suspended-contact';

/** Suspends `member`, whose row the caller has locked, and returns the suspension's id. It is idempotent. */
export async function suspendMember(ctx, member, reason, transaction) {
  const { Suspension } = ctx.models;
  const memberId = member.id;
  const existing = await Suspension.findOne({ where: { memberId }, transaction });
  if (existing) return existing.id;

  const createdAt = ctx.clock.now();
  const contactHash = ctx.keys.sign(KEY_PURPOSE, contactOf(member));
  const suspension = await Suspension.create({ memberId, contactHash, reason, createdAt }, { transaction });
  await member.update({ suspendedAt: createdAt }, { transaction });
  await runMemberHooks(ctx, 'onSuspend', memberId, transaction);
  await addJob(ctx, 'sendSuspensionNotice', { memberId }, transaction);
  return suspension.id;
}

/** Suspends a new member whose contact belonged to an account that was deleted while suspended. */
export async function reattachSuspension({ models, keys }, memberId, transaction) {
  const member = await models.Member.findByPk(memberId, { transaction });
  const contactHash = keys.signatures(KEY_PURPOSE, contactOf(member));
  const suspension = await models.Suspension.findOne({ where: { contactHash }, lock: true, transaction });
  if (!suspension) return;
  await suspension.update({ memberId }, { transaction });
  await member.update({ suspendedAt: suspension.createdAt }, { transaction });
}

/** Deletes a suspension and its reports, whether or not its member still has an account. */
export function liftSuspension(ctx, moderatorId, suspensionId) {
  const { Member, Suspension } = ctx.models;
  return ctx.db.transaction(async (transaction) => {
    const unlockedSuspension = await Suspension.findByPk(suspensionId, { transaction });
    await lockMember(ctx, unlockedSuspension?.memberId, transaction);
    const suspension = await Suspension.findByPk(suspensionId, { lock: true, transaction });
    if (!suspension) throw notFound('This suspension has already been lifted');

    const { memberId, reason } = suspension;
    await suspension.destroy({ transaction });
    await recordAction(ctx, { action: 'restore', reason, suspensionId, moderatorId, memberId }, transaction);
    if (!memberId) return;
    await Member.update({ suspendedAt: null }, { where: { id: memberId }, transaction });
    await addJob(ctx, 'sendRestorationNotice', { memberId }, transaction);
  });
}

export async function readOwnSuspension({ models }, memberId) {
  const suspension = await models.Suspension.findOne({ where: { memberId } });
  if (!suspension) throw notFound('Your account is not suspended');
  return presentOwnSuspension(suspension);
}

/** Lists the active suspensions, newest first. `q` is a prefix of a reference, in any case and punctuation. */
export async function listSuspensions(ctx, { cursor, q }) {
  const idPrefix = q.toLowerCase().replace(/[^\p{L}\d]/gu, '');
  const { rows, next } = await findPageBySeq(ctx.models.Suspension, {
    cursor,
    direction: 'DESC',
    where: where(cast(col('id'), 'text'), { [Op.startsWith]: idPrefix }),
    include: { association: 'reports', separate: true, order: ['seq'] },
  });
  return { items: rows.map((suspension) => presentSuspension(ctx, suspension)), next };
}
