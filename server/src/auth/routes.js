import { contactSchema, refreshSchema, verifySchema } from '@pinfolk/common/schemas/auth';
import { MINUTE } from '@pinfolk/common/time';
import { networkOf } from '../http/networkOf.js';
import { route } from '../http/route.js';
import { refreshSession, signOut } from './sessions.js';
import { requestCode, signIn } from './signIn.js';

// Loose, since a whole lecture hall shares one address.
const byNetwork = (name) => ({ name, count: 2000, per: 10 * MINUTE });

export const routes = [
  route('POST /auth/request-code', { public: true, limit: byNetwork('asks'), body: contactSchema }, (ctx, call) =>
    requestCode(ctx, call.body, networkOf(call.request)),
  ),

  route('POST /auth/verify', { public: true, limit: byNetwork('verifies'), body: verifySchema }, (ctx, call) =>
    signIn(ctx, call.body, networkOf(call.request)),
  ),

  route('POST /auth/refresh', { public: true, body: refreshSchema }, (ctx, { body }) =>
    refreshSession(ctx, body.refreshToken),
  ),

  route('POST /auth/sign-out', { public: true, body: refreshSchema }, (ctx, { body }) =>
    signOut(ctx, body.refreshToken),
  ),
];
