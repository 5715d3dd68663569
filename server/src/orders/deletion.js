import { formatMoney } from '@pinfolk/common/money';
import { IS_UNSETTLED_SQL } from '../payments/accounts.js';
import { changeSeatsOfEvents } from '../seats/seats.js';
import { readBalances } from './balances.js';
import { expireHolds } from './holds.js';

const CHECK_UNSETTLED_ORDERS = `
  select
    exists (
      select from orders join events on events.id = event_id where organiser_id = $memberId and ${IS_UNSETTLED_SQL}
    ) as "hasUnsettledSales",
    exists (select from orders where buyer_id = $memberId and ${IS_UNSETTLED_SQL}) as "hasUnsettledPurchases"`;

const FIND_ORDERED_EVENTS = 'select distinct event_id as id from orders where buyer_id = $buyerId';

const UNSETTLED_SALES_NOTICE = {
  code: 'refunds_unfinished',
  message: 'Payments or refunds for your events are still going through. Please wait until they finish.',
  blocking: true,
};

const UNSETTLED_PURCHASES_NOTICE = {
  code: 'refund_on_its_way',
  message:
    'A payment or refund of yours is still going through. PayPal will return the money, but we cannot tell you when.',
};

const createBalanceNotice = ({ owedMinor, currency }) => ({
  code: `money_owed_${currency.toLowerCase()}`,
  message: `You will lose the ${formatMoney(owedMinor, currency, 'en-GB')} of ticket sales that we have not yet paid you.`,
});

export async function listDeletionNotices(ctx, memberId, transaction) {
  const [{ hasUnsettledSales, hasUnsettledPurchases }] = await ctx.db.rows(
    CHECK_UNSETTLED_ORDERS,
    { memberId },
    transaction,
  );
  const balances = await readBalances(ctx, memberId, transaction);
  return [
    hasUnsettledSales && UNSETTLED_SALES_NOTICE,
    hasUnsettledPurchases && UNSETTLED_PURCHASES_NOTICE,
    ...balances.filter((balance) => balance.owedMinor > 0).map(createBalanceNotice),
  ].filter(Boolean);
}

/** Expires all holds of `buyerId`. A capture that is in flight for one of them is then refunded as late. */
export async function releaseMemberHolds(ctx, buyerId, transaction) {
  const eventIds = (await ctx.db.rows(FIND_ORDERED_EVENTS, { buyerId }, transaction)).map((row) => row.id);
  await changeSeatsOfEvents(ctx, eventIds, transaction, (inventories) =>
    expireHolds(ctx, inventories, { buyerId }, transaction),
  );
}

/** Releases the member's holds and removes their identity from their orders, which remain as financial records. */
export async function anonymiseOrders(ctx, buyerId, transaction) {
  await releaseMemberHolds(ctx, buyerId, transaction);
  await ctx.models.Order.update({ buyerId: null, holderName: null }, { where: { buyerId }, transaction });
}
