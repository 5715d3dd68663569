import { randomInt, randomUUID } from 'node:crypto';
import { forbidden, notFound, signedOut } from '../errors.js';
import { presentMe } from './presenter.js';

/** The same 404 for a person who is hidden, blocked, suspended, deleted or unknown. */
export const createPersonNotFoundError = () => notFound('This person is no longer available');

/** Locks and returns the member's row, or null. It serialises profile edits, reveals, moderation and deletion. */
export const lockMember = ({ models }, memberId, transaction) =>
  models.Member.findByPk(memberId, { lock: transaction.LOCK.NO_KEY_UPDATE, transaction });

/** Like `lockMember`, but throws 401 or 403 when the caller was deleted or suspended after authentication. */
export async function lockActiveMember(ctx, memberId, transaction) {
  const member = await lockMember(ctx, memberId, transaction);
  if (!member) throw signedOut();
  if (member.suspendedAt) throw forbidden('suspended', 'Your account is suspended');
  return member;
}

export async function readMe(ctx, memberId, transaction) {
  const member = await ctx.models.Member.scope('withProfile').findByPk(memberId, { transaction });
  if (!member) throw signedOut();
  return presentMe(ctx, member);
}

const randomHandle = (digits) => `Guest-${randomInt(10 ** (digits - 1), 10 ** digits)}`;

/**
 * The one account of a contact, made with everything hidden if there is none.
 * @param {{ email: string } | { phone: string }} contact
 * @returns {Promise<{ memberId: string, isNew: boolean }>}
 */
export async function findOrCreateMember(ctx, contact, transaction) {
  const { Member } = ctx.models;
  const { EARLY_USER_UNTIL } = ctx.settings;
  const id = randomUUID();
  const now = ctx.clock.now();

  // A handle that clashes gains a digit, so handles lengthen as the short ones run out.
  for (let digits = 4; ; digits += 1) {
    const member = await Member.findOne({ where: contact, attributes: ['id'], transaction });
    if (member) return { memberId: member.id, isNew: member.id === id };
    const newcomer = {
      id,
      ...contact,
      handle: randomHandle(digits),
      earlyUser: !EARLY_USER_UNTIL || now < EARLY_USER_UNTIL,
      createdAt: now,
    };
    await Member.bulkCreate([newcomer], { ignoreDuplicates: true, transaction });
  }
}
