import { before, DAY, HOUR } from '@pinfolk/common/time';
import { Op } from 'sequelize';
import { signedOut } from '../errors.js';
import { removePresence } from '../presence/presence.js';
import { hashToken, mintTokens } from './tokens.js';

const IDLE_LIFETIME = 180 * DAY;
const REFRESHES = { name: 'refreshes', count: 120, per: HOUR };

async function issueTokens({ models }, sessionId, parentId, transaction) {
  const { tokens, row } = mintTokens(sessionId, parentId);
  await models.TokenPair.create(row, { transaction });
  return tokens;
}

const findPair = ({ models }, refreshToken, transaction) =>
  models.TokenPair.findOne({ where: { refreshHash: hashToken(refreshToken) }, transaction });

export async function startSession(ctx, memberId, transaction) {
  const session = await ctx.models.Session.create({ memberId, refreshedAt: new Date() }, { transaction });
  return issueTokens(ctx, session.id, null, transaction);
}

/** Rotates the tokens. The old refresh token works until a successor is used, so a lost reply signs nobody out. */
export async function refreshSession(ctx, refreshToken) {
  const pair = await findPair(ctx, refreshToken);
  if (!pair) throw signedOut();
  const { id, sessionId } = pair;
  await ctx.limiter.spend(REFRESHES, sessionId);

  return ctx.db.transaction(async (transaction) => {
    // This locks the session, so look again: a sign-out or a successor may have come first.
    await ctx.models.Session.update({ refreshedAt: new Date() }, { where: { id: sessionId }, transaction });
    if (!(await findPair(ctx, refreshToken, transaction))) throw signedOut();
    await ctx.db.rows(
      'delete from token_pairs where session_id = $sessionId and id <> $id and parent_id is distinct from $id',
      { sessionId, id },
      transaction,
    );
    return issueTokens(ctx, sessionId, id, transaction);
  });
}

export async function signOut(ctx, refreshToken) {
  await ctx.db.transaction(async (transaction) => {
    const pair = await findPair(ctx, refreshToken, transaction);
    const session = pair && (await ctx.models.Session.findByPk(pair.sessionId, { transaction }));
    if (!session) return;
    await session.destroy({ transaction });
    await removePresence(ctx, session.memberId, transaction);
    ctx.db.afterCommit(transaction, () => ctx.live.disconnect(session.id));
  });
}

export async function disconnectMember({ db, live }, memberId, transaction) {
  db.afterCommit(transaction, () => live.disconnect(memberId));
}

export const endIdleSessions = ({ models }) =>
  models.Session.destroy({ where: { refreshedAt: { [Op.lt]: before(new Date(), IDLE_LIFETIME) } } });

export const exportSessions = async ({ models }, memberId) => ({
  sessions: await models.Session.findAll({ where: { memberId }, attributes: ['refreshedAt'], raw: true }),
});
