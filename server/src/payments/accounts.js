/** @typedef {'organiser' | 'operator'} Payee */

const KEY_PURPOSE = 'paypal-secret';

const FIND_ACCOUNT =
  'select id, client_id as "clientId", secret from paypal_accounts where organiser_id = $organiserId';

/** An SQL condition on `orders`: PayPal has not yet confirmed its payment or its refund. */
export const IS_UNSETTLED_SQL = `(payment_state in ('capturing', 'pending') or refund_state in ('pending', 'refused'))`;

export const sealSecret = ({ keys }, clientSecret) => keys.seal(KEY_PURPOSE, clientSecret);

/**
 * Returns who is paid for the organiser's next sale. `payee` is null when neither they nor the operator have keys.
 * @returns {Promise<{ payee: Payee | null, account: object | null }>}
 */
export async function findPayeeAccount({ db, settings }, organiserId, transaction) {
  const [account] = await db.rows(FIND_ACCOUNT, { organiserId }, transaction);
  if (account) return { payee: 'organiser', account };
  return { payee: settings.PAYPAL_CLIENT_ID ? 'operator' : null, account: null };
}

/** @returns {Promise<Payee | null>} */
export async function getPayee(ctx, organiserId, transaction) {
  return (await findPayeeAccount(ctx, organiserId, transaction)).payee;
}

/**
 * Returns the credentials of the account that an order is paid to, or null when its keys have been removed.
 * @returns {import('../gateways/paypal.js').Credentials | null}
 */
export function getCredentials({ keys, settings }, { payee, account }) {
  if (payee === 'operator') {
    const { PAYPAL_CLIENT_ID: clientId, PAYPAL_CLIENT_SECRET: clientSecret } = settings;
    return clientId ? { clientId, clientSecret } : null;
  }
  return account.secret ? { clientId: account.clientId, clientSecret: keys.open(KEY_PURPOSE, account.secret) } : null;
}
