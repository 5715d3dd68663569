import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { CURRENCIES, MAX_PRICE_MINOR } from '../money.js';
import { fromQuery, id, latitude, longitude, optionalText, text, webAddress, wholeNumber } from './fields.js';
import { pageQuery } from './paging.js';

export const EVENT_LIMITS = { title: 120, description: 5000, venueName: 200, typeName: 60 };

const TIME_MESSAGE = 'Choose a date and a time';

/** A wall-clock time in the event's zone (`2027-03-20T19:00`), or an ISO time with its own offset. */
const eventTime = z
  .union([z.iso.datetime({ local: true, offset: true }), z.iso.datetime({ offset: true, precision: -1 })], TIME_MESSAGE)
  .refine((time) => time.startsWith('20'), 'Choose a date in this century');

const currencyCode = z
  .string('Choose a currency')
  .trim()
  .toUpperCase()
  .pipe(z.enum(Object.keys(CURRENCIES), 'PayPal does not take that currency. Choose one from the list.'));

const seatCount = wholeNumber(1, LIMITS.capacity);

const ticketTypeSchema = z.object({
  id: id.nullish(),
  name: text(EVENT_LIMITS.typeName, 'Name this ticket'),
  priceMinor: wholeNumber(0, MAX_PRICE_MINOR),
  currency: currencyCode.optional(),
  quantity: seatCount,
  salesStart: eventTime.nullish(),
  salesEnd: eventTime.nullish(),
});

export const eventSchema = z.object({
  title: text(EVENT_LIMITS.title, 'Give your event a title'),
  description: text(EVENT_LIMITS.description).nullish(),
  coverId: id.nullish(),
  mode: z.enum(['in_person', 'virtual', 'hybrid'], 'Choose in person, virtual or hybrid'),
  startAt: eventTime,
  endAt: eventTime,
  tz: text(64, 'Choose a time zone').optional(),
  venueName: optionalText(EVENT_LIMITS.venueName),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  joinUrl: z.preprocess((value) => (value === '' ? null : value), webAddress.nullable()).optional(),
  capacity: seatCount,
  ticketTypes: z
    .array(ticketTypeSchema, 'Send the ticket types as a list')
    .max(LIMITS.ticketTypes, `Add at most ${LIMITS.ticketTypes} ticket types`)
    .optional(),
});

/** The body of `PATCH /events/:id`. An omitted field keeps its value. */
export const eventChangeSchema = eventSchema.partial();

export const hasVenue = ({ mode }) => mode !== 'virtual';
export const isOnline = ({ mode }) => mode !== 'in_person';

/**
 * Returns a message for each field of `event` that contradicts another, keyed by dotted path.
 * The times of `event` are either all Dates or all wall-clock strings.
 * @returns {Record<string, string>}
 */
export function findEventErrors(event) {
  const errors = {};
  if (event.endAt <= event.startAt) errors.endAt = 'The end must be after the start';
  if (isOnline(event) && !event.joinUrl) errors.joinUrl = 'Enter the link that guests will join by';
  if (hasVenue(event) && typeof event.lat !== 'number') errors.lat = 'Choose a venue';
  if (hasVenue(event) && typeof event.lng !== 'number') errors.lng = 'Choose a venue';
  if (errors.lat || errors.lng) errors.venueName = 'Choose a venue';

  event.ticketTypes.forEach(({ salesStart, salesEnd }, index) => {
    if (salesStart && salesStart >= event.endAt) {
      errors[`ticketTypes.${index}.salesStart`] = 'Sales must open before the event ends';
    }
    if (salesStart && salesEnd && salesEnd <= salesStart) {
      errors[`ticketTypes.${index}.salesEnd`] = 'Sales must close after they open';
    }
  });
  return errors;
}

const instant = z.iso
  .datetime({ offset: true, error: 'Enter a time such as 2027-03-20T19:00:00Z' })
  .pipe(eventTime)
  .transform((time) => new Date(time));

export const discoverQuery = pageQuery
  .extend({
    where: z.enum(['nearby', 'online'], 'Choose nearby or online').default('nearby'),
    lat: fromQuery(latitude).optional(),
    lng: fromQuery(longitude).optional(),
    q: text(100).default(''),
    from: instant.optional(),
    to: instant.optional(),
  })
  .refine(({ where, lat, lng }) => where === 'online' || (lat !== undefined && lng !== undefined), {
    path: ['lat'],
    error: 'Send a latitude and a longitude',
  });

export const hostedQuery = pageQuery.extend({
  when: z.enum(['upcoming', 'past'], 'Choose upcoming or past').default('upcoming'),
});
