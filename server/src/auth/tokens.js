import { hash, randomBytes } from 'node:crypto';
import { after, HOUR } from '@pinfolk/common/time';

const ACCESS_LIFETIME = HOUR;

const randomToken = () => randomBytes(32).toString('base64url');

/** Tokens are random, so a plain hash hides them, and sessions outlive a change of keys. */
export const hashToken = (token) => hash('sha256', token, 'base64url');

/** A new pair of tokens, and the row that recognises them. */
export function mintTokens(sessionId, parentId) {
  const tokens = { accessToken: randomToken(), refreshToken: randomToken() };
  const row = {
    sessionId,
    parentId,
    accessHash: hashToken(tokens.accessToken),
    accessExpiresAt: after(new Date(), ACCESS_LIFETIME),
    refreshHash: hashToken(tokens.refreshToken),
  };
  return { tokens, row };
}
