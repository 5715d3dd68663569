import { captureOrder, createOrder } from '@pinfolk/server/orders/checkout';
import { createRsvp } from '@pinfolk/server/tickets/rsvp';
import { createOrderStore } from '../paypal/store.js';

const SURNAMES = ['Okafor', 'Lindqvist', 'Ramírez', 'Chen', 'Novak', 'Haddad', 'O’Brien'];

// The share of each ticket type to sell. Events take these in turn.
const SOLD_SHARES = [0.6, 0.5, 0.8, 0.4, 0.7];

// The member login has tickets to these events, and can still book the others.
const MEMBER_EVENT_TITLES = ['Rooftop Jazz Night', 'Founders’ Breakfast'];

const FIND_UNSOLD_EVENTS = `
  select id from events
  where status = 'published' and end_at > $now and organiser_id = any($organiserIds)
    and not exists (select from tickets where event_id = events.id)
    and not exists (select from orders where event_id = events.id)
  order by start_at`;

// Spreads the bookings over the past ten days, denser towards today, so that the dashboard's chart has a shape.
const BACKDATE_TICKETS = `
  update tickets set created_at = created_at - (abs(hashtext(holder_id::text) % 100) / 100.0) ^ 1.6 * interval '10 days'
  where event_id = $eventId`;

/** Returns one `{ memberId, type, qty }` per booking, until `soldShare` of each type is sold or `memberIds` run out. */
function planBookings(event, memberIds, soldShare) {
  const bookings = [];
  for (const type of event.ticketTypes) {
    const maxBookingCount = bookings.length + Math.floor((memberIds.length * type.quantity) / event.capacity);
    let unsoldCount = Math.round(type.quantity * soldShare);
    while (unsoldCount > 0 && bookings.length < Math.min(maxBookingCount, memberIds.length)) {
      const qty = type.priceMinor === 0 ? 1 : Math.min(unsoldCount, 1 + ((bookings.length + 1) % 3));
      bookings.push({ memberId: memberIds[bookings.length], type, qty });
      unsoldCount -= qty;
    }
  }
  return bookings;
}

async function makeBooking(ctx, paypalStore, { memberId, type, qty }, index) {
  const { eventId, id: ticketTypeId } = type;
  if (type.priceMinor === 0) return createRsvp(ctx, { eventId, memberId, ticketTypeId });

  const { displayName } = await ctx.models.Member.findByPk(memberId);
  const holderName = index % 3 === 2 ? null : `${displayName} ${SURNAMES[index % SURNAMES.length]}`;
  const order = await createOrder(ctx, memberId, { eventId, lines: [{ ticketTypeId, qty }], holderName });
  await paypalStore.updateOrder(order.paypalOrderId, (record) => Object.assign(record, { outcome: 'approve' }));
  return captureOrder(ctx, memberId, order.id);
}

/**
 * Books residents onto each demo event that has no sales, through real RSVPs, orders and captures.
 * @type {import('./index.js').Seeder}
 */
export async function seedSales(ctx, { logins, residents }) {
  const paypalStore = await createOrderStore(ctx.db);
  const rows = await ctx.db.rows(FIND_UNSOLD_EVENTS, {
    organiserIds: [logins.organiser, ...residents],
    now: ctx.clock.now(),
  });

  async function sellEvent({ id: eventId }, eventIndex) {
    const event = await ctx.models.Event.scope('whole').findByPk(eventId);
    const memberIds = residents.filter((id) => id !== event.organiserId);
    if (MEMBER_EVENT_TITLES.includes(event.title)) memberIds.unshift(logins.member);
    const bookings = planBookings(event, memberIds, SOLD_SHARES[eventIndex % SOLD_SHARES.length]);
    // An event that a developer created can refuse bookings, for example outside its sales window.
    await Promise.allSettled(bookings.map((booking, index) => makeBooking(ctx, paypalStore, booking, index)));
    await ctx.db.rows(BACKDATE_TICKETS, { eventId });
  }

  await Promise.all(rows.map(sellEvent));
}
