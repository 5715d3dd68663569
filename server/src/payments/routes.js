import { payPalKeysSchema } from '@pinfolk/common/schemas/payments';
import { HOUR } from '@pinfolk/common/time';
import { route } from '../http/route.js';
import { getPayee } from './accounts.js';
import { connectKeys, disconnectKeys } from './keys.js';
import { sendReturnPage } from './returnPage.js';

const KEY_CHECK_LIMIT = { name: 'paypal-keys', count: 20, per: HOUR };

const readPayee = async (ctx, memberId) => ({ payee: await getPayee(ctx, memberId) });

export const routes = [
  route('GET /me/paypal', {}, (ctx, { memberId }) => readPayee(ctx, memberId)),

  route('PUT /me/paypal', { limit: KEY_CHECK_LIMIT, body: payPalKeysSchema }, async (ctx, { memberId, body }) => {
    await connectKeys(ctx, memberId, body);
    return readPayee(ctx, memberId);
  }),

  route('DELETE /me/paypal', {}, async (ctx, { memberId }) => {
    await ctx.db.transaction((transaction) => disconnectKeys(ctx, memberId, transaction));
    return readPayee(ctx, memberId);
  }),

  route('GET /paypal/return', { public: true }, (ctx, { response }) => sendReturnPage(response)),

  route('GET /paypal/cancel', { public: true }, (ctx, { response }) => sendReturnPage(response)),
];
