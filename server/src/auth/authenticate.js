import { batched } from '../db/batched.js';
import { forbidden, signedOut } from '../errors.js';
import { hashToken } from './tokens.js';

const FIND_CALLERS = `
  select access_hash as hash, access_expires_at as "expiresAt", session_id as "sessionId", member_id as "memberId",
    suspended_at is not null as suspended
  from token_pairs
  join sessions on sessions.id = session_id
  join members on members.id = member_id
  where access_hash = any($hashes)`;

// Nothing is cached, so access ends at once in every process. Requests that arrive together share one query.
const findCaller = batched(async ({ db }, hashes) => {
  const callers = new Map((await db.rows(FIND_CALLERS, { hashes })).map((row) => [row.hash, row]));
  return hashes.map((hash) => callers.get(hash));
});

/** @returns {Promise<{ memberId: string, sessionId: string, expiresAt: Date }>} */
export async function authenticate(ctx, accessToken, { whileSuspended = false } = {}) {
  const caller = typeof accessToken === 'string' && (await findCaller(ctx, hashToken(accessToken)));
  if (!caller || caller.expiresAt <= Date.now()) throw signedOut();
  if (caller.suspended && !whileSuspended) throw forbidden('suspended', 'Your account is suspended');
  return { memberId: caller.memberId, sessionId: caller.sessionId, expiresAt: caller.expiresAt };
}
