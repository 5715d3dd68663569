import { conflict, invalid, Refusal } from '../errors.js';
import { findOwnEvent } from '../events/events.js';
import { getEventStatus } from '../events/status.js';
import { getPayee } from '../payments/accounts.js';
import { lockSeats } from '../seats/seats.js';

/** Returns a 409 whose message the editor shows beside `field`. */
const createFieldConflict = (code, field, message) => new Refusal(409, code, message, { fields: { [field]: message } });

/** Locks an organiser's event until `transaction` ends, and returns it with its seat counts as read under the lock. */
export async function lockOwnEvent(ctx, organiserId, eventId, transaction) {
  // Checked before locking too, so that only the organiser can make buyers wait for this lock.
  await findOwnEvent(ctx, organiserId, eventId, transaction);
  const seats = await lockSeats(ctx, eventId, transaction);
  return { event: await findOwnEvent(ctx, organiserId, eventId, transaction), seats };
}

/** Throws 409 when `event` is cancelled or has ended. */
export function assertEditable(ctx, event) {
  const status = getEventStatus(ctx, event);
  if (status === 'cancelled') throw conflict('event_cancelled', 'This event has been cancelled');
  if (status === 'ended') throw conflict('event_ended', 'This event has ended');
}

/** Throws 400 when `endAt` has passed, and 409 when a ticket type has a price but no PayPal account can be paid. */
export async function assertPublishable(ctx, organiserId, { endAt, ticketTypes }, transaction) {
  if (endAt <= ctx.clock.now()) throw invalid({ endAt: 'The end must be in the future' });
  const isPaid = ticketTypes.some((type) => type.priceMinor > 0);
  if (isPaid && !(await getPayee(ctx, organiserId, transaction))) {
    throw conflict('no_payee', 'Connect your PayPal account before you sell tickets');
  }
}

function assertCoversTakenSeats(field, limit, takenCount) {
  if (limit >= takenCount) return;
  const message = `Enter at least ${takenCount}, as that many are already sold or being bought`;
  throw createFieldConflict('below_sold', field, message);
}

/** Throws 409 when saving `values` over `event` would contradict its tickets, holds or orders. */
export async function assertSalesPreserved({ db, models }, { event, seats, values }, transaction) {
  const countTaken = ({ id }) => (seats.has(id) ? seats.get(id).sold + seats.get(id).held : 0);

  const totalTaken = event.ticketTypes.reduce((total, type) => total + countTaken(type), 0);
  assertCoversTakenSeats('capacity', values.capacity, totalTaken);
  values.ticketTypes.forEach((type, index) =>
    assertCoversTakenSeats(`ticketTypes.${index}.quantity`, type.quantity, countTaken(type)),
  );

  const removedTypes = event.ticketTypes.filter(({ id }) => !values.ticketTypes.some((type) => type.id === id));
  for (const type of removedTypes) {
    const ticketCount = await models.Ticket.count({ where: { ticketTypeId: type.id }, transaction });
    if (ticketCount > 0 || countTaken(type) > 0) {
      throw conflict('type_has_sales', `${type.name} has bookings, so it cannot be removed. Close its sales instead.`);
    }
  }

  if (values.currency !== event.currency) {
    const orders = await db.rows('select 1 from orders where event_id = $id limit 1', { id: event.id }, transaction);
    const message = `Tickets have been ordered in ${event.currency}, so the currency cannot change`;
    if (orders.length > 0) throw createFieldConflict('currency_in_use', 'currency', message);
  }
}
