import { DEFAULT_CURRENCY } from '@pinfolk/common/money';
import { findEventErrors, hasVenue, isOnline } from '@pinfolk/common/schemas/events';
import { invalid } from '../errors.js';
import { findTimeZone, isTimeZone, normalizeTimeZone, parseEventTime, toWallClock } from '../events/times.js';

const NEW_EVENT = { coverId: null, currency: DEFAULT_CURRENCY, ticketTypes: [] };
const DEFAULT_TICKET_TYPE = { name: 'Free entry', priceMinor: 0 };
const DEFAULT_VENUE_NAME = 'Pinned location';

function resolveVenue({ mode, venueName, lat, lng }) {
  if (!hasVenue({ mode })) return { venueName: null, lat: null, lng: null };
  return { venueName: venueName ?? DEFAULT_VENUE_NAME, lat, lng };
}

function resolveTimeZone(tz, { lat, lng }) {
  if (!tz && typeof lat === 'number' && typeof lng === 'number') return findTimeZone({ lat, lng });
  if (!tz || !isTimeZone(tz)) throw invalid({ tz: 'Choose a time zone, such as Europe/London' });
  return normalizeTimeZone(tz);
}

/** Returns `time` as a Date, or null when it is unset. Throws 400 naming `field` when a clock change skips it. */
function resolveTime({ time, storedTime, tz, field }) {
  if (typeof time !== 'string') return time ?? null;
  // A wall-clock time has no seconds and is ambiguous in a repeated hour, so an unchanged one keeps its stored instant.
  if (storedTime && toWallClock(storedTime, tz) === time) return storedTime;
  const instant = parseEventTime(time, tz);
  if (!instant) throw invalid({ [field]: 'There is no such time on that day, because the clocks go forward' });
  return instant;
}

/** Returns the ticket types to save. A lone free type with as many seats as the event follows `capacity`. */
function chooseTicketTypes(storedEvent, sentTypes, capacity) {
  if (sentTypes?.length > 0) return sentTypes;
  const storedTypes = storedEvent.ticketTypes;
  const [firstType] = storedTypes;
  const followsCapacity =
    storedTypes.length === 1 && firstType.priceMinor === 0 && firstType.quantity === storedEvent.capacity;
  if (followsCapacity) return [{ ...firstType, quantity: capacity }];
  if (firstType && !sentTypes) return storedTypes;
  return [{ ...DEFAULT_TICKET_TYPE, quantity: capacity }];
}

function resolveTicketTypes(types, storedTypes, tz) {
  return types.map((type, index) => {
    const storedType = storedTypes.find(({ id }) => id === type.id);
    const isRepeated = types.slice(0, index).some(({ id }) => id === type.id);
    if (type.id && (!storedType || isRepeated)) {
      throw invalid({ [`ticketTypes.${index}.id`]: 'This event has no such ticket' });
    }
    const resolveSalesTime = (name) =>
      resolveTime({ time: type[name], storedTime: storedType?.[name], tz, field: `ticketTypes.${index}.${name}` });
    return {
      id: storedType?.id,
      name: type.name,
      priceMinor: type.priceMinor,
      quantity: type.quantity,
      salesStart: resolveSalesTime('salesStart'),
      salesEnd: resolveSalesTime('salesEnd'),
      position: index,
    };
  });
}

function resolveCurrency(types, storedCurrency) {
  const currency = types.find((type) => type.currency)?.currency ?? storedCurrency;
  const index = types.findIndex((type) => type.currency && type.currency !== currency);
  if (index >= 0) throw invalid({ [`ticketTypes.${index}.currency`]: 'Use one currency for all of the tickets' });
  return currency;
}

/**
 * Merges a request body into an event, and returns the column values to save with their `ticketTypes`.
 * Throws 400 when the merged event is inconsistent.
 * @param {object} input Parsed by `eventSchema` or `eventChangeSchema`.
 * @param {object} [storedEvent] The event being edited, as a plain object.
 */
export function buildEventValues(input, storedEvent = NEW_EVENT) {
  const merged = { ...storedEvent, ...input };
  const venue = resolveVenue(merged);
  const tz = resolveTimeZone(merged.tz, venue);
  const types = chooseTicketTypes(storedEvent, input.ticketTypes, merged.capacity);

  const values = {
    title: merged.title,
    description: merged.description ?? '',
    coverId: merged.coverId,
    mode: merged.mode,
    startAt: resolveTime({ time: merged.startAt, storedTime: storedEvent.startAt, tz, field: 'startAt' }),
    endAt: resolveTime({ time: merged.endAt, storedTime: storedEvent.endAt, tz, field: 'endAt' }),
    tz,
    ...venue,
    joinUrl: isOnline(merged) ? merged.joinUrl : null,
    capacity: merged.capacity,
    currency: resolveCurrency(types, storedEvent.currency),
    ticketTypes: resolveTicketTypes(types, storedEvent.ticketTypes, tz),
  };
  const errors = findEventErrors(values);
  if (Object.keys(errors).length > 0) throw invalid(errors);
  return values;
}
