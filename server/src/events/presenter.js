import { distanceBand, distanceKm } from '@pinfolk/common/geo';
import { getSalesStatus } from '@pinfolk/common/ticketSales';
import { imageUrl } from '../images/presenter.js';
import { getEventStatus } from './status.js';
import { toWallClock } from './times.js';

/** @typedef {Map<string, { sold: number, held: number }>} Seats Keyed by ticket type id, as `readSeats` returns. */

// The title and times remain, so that guests can still recognise the cancelled event.
const HIDDEN_WHILE_SUSPENDED = { organiser: undefined, description: '', coverUrl: undefined };

export const getShareUrl = ({ settings }, eventId) => `${settings.PUBLIC_URL}/e/${eventId}`;

const sumNumbers = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const countSold = ({ ticketTypes }, seats) => sumNumbers(ticketTypes.map(({ id }) => seats.get(id)?.sold ?? 0));

/** Returns the seats left of each ticket type, in order, and in total. The event's capacity caps both. */
function countRemaining({ capacity, ticketTypes }, seats) {
  const takenByType = ticketTypes.map((type) => {
    const { sold = 0, held = 0 } = seats.get(type.id) ?? {};
    return sold + held;
  });
  const freeCapacity = Math.max(0, capacity - sumNumbers(takenByType));
  const byType = ticketTypes.map(({ quantity }, index) =>
    Math.min(freeCapacity, Math.max(0, quantity - takenByType[index])),
  );
  return { byType, total: Math.min(freeCapacity, sumNumbers(byType)) };
}

/** Returns the prices of the types that are or will be on sale, or of every type when there are none. */
function listAdvertisedPrices(ticketTypes, remainingByType, now) {
  const bookableTypes = ticketTypes.filter(({ salesEnd }, index) => {
    return getSalesStatus({ salesEnd, remaining: remainingByType[index] }, now) === 'on_sale';
  });
  return (bookableTypes.length > 0 ? bookableTypes : ticketTypes).map((type) => type.priceMinor);
}

/** Presents the title, times and venue. Requires the `withCover` scope. No presenter here includes `joinUrl`. */
export const presentEventSummary = (ctx, event) => ({
  id: event.id,
  title: event.title,
  coverUrl: imageUrl(ctx, event.cover?.address),
  mode: event.mode,
  status: getEventStatus(ctx, event),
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
 * Presents a list item: the summary, the price range and the seats left. Also requires `event.ticketTypes`.
 * @param {{ seats: Seats, origin?: import('@pinfolk/common/geo').Position }} view `origin` adds `distanceBand`.
 */
export function presentListedEvent(ctx, event, { seats, origin }) {
  const { byType, total } = countRemaining(event, seats);
  const prices = listAdvertisedPrices(event.ticketTypes, byType, ctx.clock.now());
  // On this hot path, Object.assign is several times faster than a spread followed by more properties.
  return Object.assign(presentEventSummary(ctx, event), {
    capacity: event.capacity,
    remaining: total,
    currency: event.currency,
    minPriceMinor: Math.min(...prices),
    maxPriceMinor: Math.max(...prices),
    distanceBand: origin && distanceBand(distanceKm(origin, event)),
  });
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
 * Presents every field of an event that a member may read. Requires the `whole` scope.
 * @param {{ seats: Seats, viewerId?: string }} view
 */
export function presentEvent(ctx, event, { seats, viewerId }) {
  const { organiser } = event;
  const { byType } = countRemaining(event, seats);
  const isOrganiser = event.organiserId === viewerId;
  return {
    ...presentListedEvent(ctx, event, { seats }),
    description: event.description,
    shareUrl: getShareUrl(ctx, event.id),
    organiser: organiser ? { id: organiser.id, handle: organiser.handle } : undefined,
    ticketTypes: event.ticketTypes.map((type, index) => presentTicketType(event, type, byType[index])),
    mine: isOrganiser,
    ...(organiser?.suspendedAt && HIDDEN_WHILE_SUSPENDED),
    ...(isOrganiser && { coverId: event.coverId, sold: countSold(event, seats), removed: Boolean(event.removedAt) }),
  };
}
