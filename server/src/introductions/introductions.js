import { after, MINUTE } from '@pinfolk/common/time';
import { Op } from 'sequelize';
import { isBlocked } from '../blocks/blocks.js';
import { invalid } from '../errors.js';
import { createPersonNotFoundError } from '../members/members.js';
import { presentMapFace } from '../members/presenter.js';
import { isSignedCode } from '../tickets/codes.js';
import { parseCode } from './codes.js';

// Outlasts the code, so that a member who scans in its last second can still read the card and write a note.
const INTRODUCTION_TTL_MS = 10 * MINUTE;

const INSTRUCTIONS = 'Ask them to open Me, then Connect by QR.';

/** Returns the id of the member who issued `code`. Throws 400 with the reason that it cannot be used. */
function resolveCodeOwnerId(ctx, viewerId, code) {
  if (isSignedCode(ctx.keys, code)) throw invalid({ code: `That is an event ticket. ${INSTRUCTIONS}` });
  const payload = parseCode(ctx, code);
  if (!payload) throw invalid({ code: `That is not a code for connecting. ${INSTRUCTIONS}` });
  if (payload.personId === viewerId) throw invalid({ code: 'That is your own code. Let the other person scan it.' });
  if (payload.expiresAt <= ctx.clock.now()) throw invalid({ code: 'That code has expired. Ask them for a new one.' });
  return payload.personId;
}

/** Returns the map face of the owner of `code`, with no position, and stores an introduction. The owner is not notified. */
export async function createIntroduction(ctx, viewerId, code) {
  const personId = resolveCodeOwnerId(ctx, viewerId, code);
  const person = await ctx.models.Member.scope('withProfile').findOne({ where: { id: personId, suspendedAt: null } });
  if (!person || (await isBlocked(ctx, viewerId, personId))) throw createPersonNotFoundError();
  await ctx.models.Introduction.upsert({ viewerId, personId, expiresAt: after(ctx.clock.now(), INTRODUCTION_TTL_MS) });
  return presentMapFace(ctx, person);
}

/** Returns whether `viewerId` has an unexpired introduction to `personId`. It is not symmetric. */
export async function wasIntroduced({ models, clock }, viewerId, personId, transaction) {
  const where = { viewerId, personId, expiresAt: { [Op.gt]: clock.now() } };
  return (await models.Introduction.count({ where, transaction })) > 0;
}

export const deleteExpiredIntroductions = ({ models, clock }) =>
  models.Introduction.destroy({ where: { expiresAt: { [Op.lte]: clock.now() } } });

export async function exportIntroductions({ models }, viewerId) {
  const attributes = ['personId', 'expiresAt'];
  return { scannedCodes: await models.Introduction.findAll({ where: { viewerId }, attributes, raw: true }) };
}
