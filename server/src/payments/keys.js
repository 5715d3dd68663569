import { conflict, invalid, upstreamDown } from '../errors.js';
import { lockMember } from '../members/members.js';
import { lockMemberEvents } from '../seats/memberEvents.js';
import { IS_UNSETTLED_SQL, sealSecret } from './accounts.js';
import { logPayPalError } from './failures.js';

const CHECK_KEYS_IN_USE = `
  select exists (
    select from orders join events on events.id = event_id
    where account_id = $accountId and (
      ${IS_UNSETTLED_SQL}
      or (orders.status = 'held' and held_until > $now)
      or (orders.status = 'paid' and end_at > $now))
  ) as "isInUse"`;

const KEYS_IN_USE_MESSAGE =
  'These keys are still needed for refunds. You can change them once your paid events are over and every refund is done.';

/** The event locks stop a hold, a capture or a refund from starting while the keys change. */
async function lockAccount(ctx, organiserId, transaction) {
  await lockMemberEvents(ctx, organiserId, transaction);
  await lockMember(ctx, organiserId, transaction);
  return ctx.models.PayPalAccount.findOne({ where: { organiserId }, lock: true, transaction });
}

async function deleteAccount({ db, clock }, account, transaction) {
  const [{ isInUse }] = await db.rows(CHECK_KEYS_IN_USE, { accountId: account.id, now: clock.now() }, transaction);
  if (isInUse) throw conflict('keys_in_use', KEYS_IN_USE_MESSAGE);
  await account.destroy({ transaction });
}

async function assertValidCredentials(ctx, credentials) {
  const isValid = await ctx.payments.verifyCredentials(credentials).catch((error) => {
    logPayPalError(ctx, error);
    throw upstreamDown(
      'paypal_unavailable',
      'PayPal is not answering, so we could not check your keys. Try again soon.',
    );
  });
  if (!isValid) throw invalid({ clientSecret: 'PayPal did not accept these keys. Copy both from the same Live app.' });
}

/**
 * Verifies and stores an organiser's keys. A new secret for the same `clientId` is always accepted. A different
 * `clientId` is a different account, so it throws 409 while orders depend on the current one.
 * @param {import('../gateways/paypal.js').Credentials} credentials
 */
export async function connectKeys(ctx, organiserId, credentials) {
  await assertValidCredentials(ctx, credentials);
  const { clientId, clientSecret } = credentials;
  const values = { organiserId, clientId, secret: sealSecret(ctx, clientSecret), connectedAt: ctx.clock.now() };

  await ctx.db.transaction(async (transaction) => {
    const account = await lockAccount(ctx, organiserId, transaction);
    if (account?.clientId === clientId) return account.update(values, { transaction });
    if (account) await deleteAccount(ctx, account, transaction);
    return ctx.models.PayPalAccount.create(values, { transaction });
  });

  // A failure is only logged, because the reconciliation sweep settles payments without a webhook.
  await ctx.payments
    .registerWebhook(credentials, `${ctx.settings.PUBLIC_URL}/paypal/webhook`)
    .catch((error) => logPayPalError(ctx, error));
}

/** Deletes an organiser's keys. Throws 409 while a payment or a possible refund depends on them. */
export async function disconnectKeys(ctx, organiserId, transaction) {
  const account = await lockAccount(ctx, organiserId, transaction);
  if (account) await deleteAccount(ctx, account, transaction);
}
