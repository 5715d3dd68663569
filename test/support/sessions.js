import { mintTokens } from '@pinfolk/server/auth/tokens';
import { createClient } from './client.js';

/** Inserts a session for each of `memberIds`, and returns their clients, each with its `id` and tokens. */
export async function signInAll({ url, ctx: { models } }, memberIds) {
  const sessions = await models.Session.bulkCreate(
    memberIds.map((memberId) => ({ memberId, refreshedAt: new Date() })),
  );
  const minted = sessions.map((session) => mintTokens(session.id, null));
  await models.TokenPair.bulkCreate(minted.map(({ row }) => row));
  return minted.map(({ tokens }, index) => ({
    ...createClient(url, tokens.accessToken),
    ...tokens,
    id: memberIds[index],
  }));
}
