import { distanceBand, distanceKm } from '@pinfolk/common/geo';
import { imageUrl } from '../images/presenter.js';
import { statusOf } from './status.js';
import { toWallClock } from './times.js';

/** @typedef {Map<string, { sold: number, held: number }>} Seats By ticket type, from `readSeats`. */

export const shareUrl = ({ settings }, eventId) => `${settings.PUBLIC_URL}/e/${eventId}`;

function seatsTaken(type, seats) {
  const { sold = 0, held = 0 } = seats.get(type.id) ?? {};
  return sold + held;
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** What is left of each type, in order, and in all. The capacity caps both. */
function countRemaining({ capacity, ticketTypes }, seats) {
  const room = capacity - sum(ticketTypes.map((type) => seatsTaken(type, seats)));
  const byType = ticketTypes.map((type) => Math.max(0, Math.min(room, type.quantity - seatsTaken(type, seats))));
  return { byType, inAll: Math.max(0, Math.min(room, sum(byType))) };
}

/** What, when and where. It needs the `withCover` scope. The join link has a route of its own, and is never here. */
export const presentEventSummary = (ctx, event) => ({
  id: event.id,
  title: event.title,
  coverUrl: imageUrl(ctx, event.cover?.address),
  mode: event.mode,
  status: statusOf(ctx, event),
  startAt: event.startAt,
  endAt: event.endAt,
  tz: event.tz,
  startLocal: toWallClock(event.startAt, event.tz),
  endLocal: toWallClock(event.endAt, event.tz),
  venueName: event.venueName ?? undefined,
  lat: event.lat ?? undefined,
  lng: event.lng ?? undefined,
});

/**
 * An event in a list: its summary, its prices and what is left. It needs `ticketTypes` too.
 * @param {{ seats: Seats, from?: import('@pinfolk/common/geo').Position }} view
 */
export function presentListedEvent(ctx, event, { seats, from }) {
  const { byType, inAll } = countRemaining(event, seats);
  // A price that can no longer be had is not advertised, until nothing else is left to show.
  const prices = event.ticketTypes
    .filter((_, index) => inAll === 0 || byType[index] > 0)
    .map((type) => type.priceMinor);
  return {
    ...presentEventSummary(ctx, event),
    capacity: event.capacity,
    remaining: inAll,
    currency: event.currency,
    minPriceMinor: Math.min(...prices),
    maxPriceMinor: Math.max(...prices),
    distanceBand: from && distanceBand(distanceKm(from, event)),
  };
}

const presentTicketType = ({ currency, tz }, type, remaining) => ({
  id: type.id,
  name: type.name,
  priceMinor: type.priceMinor,
  currency,
  quantity: type.quantity,
  remaining,
  ...(type.salesStart && { salesStart: type.salesStart, salesStartLocal: toWallClock(type.salesStart, tz) }),
  ...(type.salesEnd && { salesEnd: type.salesEnd, salesEndLocal: toWallClock(type.salesEnd, tz) }),
});

/**
 * All that a member may know of an event. It needs the `whole` scope.
 * @param {{ seats: Seats, viewerId?: string }} view
 */
export function presentEvent(ctx, event, { seats, viewerId }) {
  const { organiser } = event;
  const { byType } = countRemaining(event, seats);
  return {
    ...presentListedEvent(ctx, event, { seats }),
    description: event.description,
    shareUrl: shareUrl(ctx, event.id),
    organiser: organiser && !organiser.suspendedAt ? { id: organiser.id, handle: organiser.handle } : undefined,
    ticketTypes: event.ticketTypes.map((type, index) => presentTicketType(event, type, byType[index])),
    mine: false,
    ...(event.organiserId === viewerId && { mine: true, coverId: event.coverId, removed: Boolean(event.removedAt) }),
  };
}
