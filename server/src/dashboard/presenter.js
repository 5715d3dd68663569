import { countSeats } from '@pinfolk/common/orderLines';
import { presentGuest } from '../door/presenter.js';
import { toWallClock } from '../events/times.js';

const sumField = (items, field) => items.reduce((total, item) => total + item[field], 0);

function presentTicketType({ id, name, priceMinor, quantity }, seats) {
  const { sold = 0, held = 0 } = seats.get(id) ?? {};
  return { id, name, priceMinor, quantity, sold, held };
}

export function presentStats(event, { generatedAt, seats, revenue, checkIns, staffCount, sales }) {
  const ticketTypes = event.ticketTypes.map((type) => presentTicketType(type, seats));
  return {
    eventId: event.id,
    generatedAt,
    capacity: event.capacity,
    sold: sumField(ticketTypes, 'sold'),
    held: sumField(ticketTypes, 'held'),
    checkedIn: checkIns.checkedIn,
    conflictCount: checkIns.conflictCount,
    staffCount,
    currency: event.currency,
    revenueMinor: revenue.revenueMinor,
    pendingRefundMinor: revenue.pendingRefundMinor,
    pendingRefundCount: revenue.pendingRefundCount,
    owedMinor: revenue.owedMinor,
    owedCount: revenue.owedCount,
    ticketTypes,
    sales: {
      unit: sales.unit,
      buckets: sales.buckets.map(({ startAt, sold }) => ({ startLocal: toWallClock(startAt, event.tz), sold })),
    },
  };
}

/** An RSVP has no `order`. */
export const presentAttendee = (row) => ({
  ...presentGuest(row),
  bookedAt: row.bookedAt,
  order: row.orderId
    ? {
        id: row.orderId,
        ticketCount: countSeats(row.lines),
        totalMinor: row.totalMinor,
        currency: row.currency,
        refund: row.refundState ?? undefined,
      }
    : undefined,
});

export const presentAnnouncement = ({ id, eventId, text, recipientCount, sentAt }) => ({
  id,
  eventId,
  text,
  recipientCount,
  sentAt,
});
