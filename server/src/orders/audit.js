import { IS_UNSETTLED_SQL } from '../payments/accounts.js';

const ORDER_LINES = 'jsonb_to_recordset(lines) as line("ticketTypeId" uuid, qty int, "priceMinor" int)';

/** Maps each invariant violation to the query that returns the ids of the violating rows. */
const VIOLATION_QUERIES = {
  'ticket type: sold differs from the number of live tickets': `
    select id from ticket_types
    left join (
      select ticket_type_id as id, count(*) as ticket_count
      from tickets where status <> 'cancelled' group by 1) live_tickets using (id)
    where sold <> coalesce(ticket_count, 0)`,

  'ticket type: held differs from the seats in held orders': `
    select id from ticket_types
    left join (
      select "ticketTypeId" as id, event_id, sum(qty) as held_in_orders
      from orders, ${ORDER_LINES} where status = 'held' group by 1, 2) holds using (id, event_id)
    where held <> coalesce(held_in_orders, 0)`,

  'ticket type: sold plus held exceeds quantity': 'select id from ticket_types where sold + held > quantity',

  'event: seats_taken exceeds capacity or differs from its ticket types': `
    select id from events
    where seats_taken > capacity
      or seats_taken <> (select coalesce(sum(sold + held), 0) from ticket_types where event_id = events.id)`,

  'event: cancelled with seats still taken': `select id from events where status = 'cancelled' and seats_taken > 0`,

  'order: total_minor differs from the sum of its lines': `
    select id from orders where total_minor is distinct from (select sum(qty * "priceMinor") from ${ORDER_LINES})`,

  'order: paid, but its live tickets differ from its lines': `
    select id from orders
    where status = 'paid' and refund_state is null and buyer_id is not null
      and (select sum(qty) from ${ORDER_LINES})
        <> (select count(*) from tickets where order_id = orders.id and status <> 'cancelled')`,

  'order: captured, but neither paid nor being refunded': `
    select id from orders where payment_state = 'captured' and status <> 'paid' and refund_state is null`,

  'order: captured without a capture_id': `
    select id from orders where payment_state = 'captured' and capture_id is null`,

  'order: paid for a cancelled event, with no refund': `
    select orders.id from orders join events on events.id = event_id
    where events.status = 'cancelled' and orders.status = 'paid' and refund_state is null`,

  'order: status, refund_state and refunded_minor disagree': `
    select id from orders
    where (status = 'refunded') <> (refund_state is not distinct from 'refunded')
      or (status = 'refunded' and refunded_minor <> total_minor) or refunded_minor > total_minor`,

  'order: unsettled, but has no scheduled check or no PayPal account': `
    select id from orders
    where ${IS_UNSETTLED_SQL} and (check_at is null or (payee = 'organiser' and account_id is null))`,

  'ticket: live, but its order is unpaid or refunded': `
    select tickets.id from tickets join orders on orders.id = order_id
    where tickets.status <> 'cancelled' and (orders.status <> 'paid' or refund_state is not null)`,
};

/**
 * Returns one line per row that violates a seat or money invariant. Each query reads a single snapshot, so the audit
 * is valid while the server is running.
 * @returns {Promise<string[]>}
 */
export async function findViolations({ db }) {
  const violations = [];
  for (const [description, query] of Object.entries(VIOLATION_QUERIES)) {
    for (const { id } of await db.rows(query)) violations.push(`${id} ${description}`);
  }
  return violations;
}
