// An order with a refund in progress is excluded, because that money is owed to its buyer.
const READ_BALANCES = `
  select handle, coalesce(email, phone) as contact, currency,
    sum(amount_minor)::float8 as "owedMinor", sum(upcoming_minor)::float8 as "upcomingMinor"
  from (
    select organiser_id, orders.currency, total_minor - refunded_minor as amount_minor,
      case when end_at > $now then total_minor - refunded_minor else 0 end as upcoming_minor
    from orders join events on events.id = event_id
    where payee = 'operator' and orders.status = 'paid' and refund_state is null
    union all
    select organiser_id, currency, -amount_minor, 0 from payouts) entries
  join members on members.id = organiser_id
  where $organiserId::uuid is null or organiser_id = $organiserId
  group by members.id, currency
  having sum(amount_minor) <> 0
  order by contact, currency`;

/**
 * Returns the operator's non-zero balances by organiser and currency, for all organisers when `organiserId` is null.
 * `owedMinor` is negative when refunds followed a payout. `upcomingMinor` is the revenue of events that have not ended.
 * @returns {Promise<{ handle: string, contact: string, currency: string, owedMinor: number, upcomingMinor: number }[]>}
 */
export const readBalances = ({ db, clock }, organiserId, transaction) =>
  db.rows(READ_BALANCES, { organiserId, now: clock.now() }, transaction);
