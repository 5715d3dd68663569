import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { CURRENCIES, MAX_PRICE_MINOR } from '../money.js';
import { fromQuery, id, latitude, longitude, optionalText, text, webAddress, wholeNumber } from './fields.js';
import { pageQuery } from './paging.js';

export const EVENT_LIMITS = { title: 120, description: 5000, venueName: 200, typeName: 60 };

const TIME_HINT = 'Choose a date and a time';

/** `2027-03-20T19:00`, which is read in the event's zone, or a time with an offset of its own. */
export const eventTime = z.iso
  .datetime({ local: true, offset: true, error: TIME_HINT })
  .or(z.iso.datetime({ offset: true, precision: -1, error: TIME_HINT }))
  .refine((time) => time.startsWith('20'), 'Choose a date in this century');

export const currencyCode = z
  .string('Choose a currency')
  .trim()
  .toUpperCase()
  .pipe(z.enum(Object.keys(CURRENCIES), 'PayPal does not take that currency. Choose one from the list.'));

export const seatCount = wholeNumber(1, LIMITS.capacity);

export const ticketTypeSchema = z.object({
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
  description: text(EVENT_LIMITS.description).optional(),
  coverId: id.nullish(),
  mode: z.enum(['in_person', 'virtual', 'hybrid'], 'Choose in person, virtual or hybrid'),
  startAt: eventTime,
  endAt: eventTime,
  tz: text(64, 'Choose a time zone').optional(),
  venueName: optionalText(EVENT_LIMITS.venueName),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  joinUrl: z.preprocess((typed) => (typed === '' ? null : typed), webAddress.nullable()).optional(),
  capacity: seatCount,
  ticketTypes: z
    .array(ticketTypeSchema, 'Send the ticket types as a list')
    .max(LIMITS.ticketTypes, `Add at most ${LIMITS.ticketTypes} ticket types`)
    .optional(),
});

/** A change to an event. Whatever is left out stays as it is. */
export const eventChangeSchema = eventSchema.partial();

export const hasVenue = ({ mode }) => mode !== 'virtual';
export const isOnline = ({ mode }) => mode !== 'in_person';

/**
 * What is wrong between the fields of a whole event, by field. Its times may be Dates, or wall-clock text in one zone.
 * @returns {Record<string, string>}
 */
export function eventProblems(event) {
  const problems = {};
  if (event.endAt <= event.startAt) problems.endAt = 'The end must be after the start';
  for (const field of hasVenue(event) ? ['lat', 'lng'] : []) {
    if (typeof event[field] !== 'number') problems.venueName = problems[field] = 'Choose a venue';
  }
  if (isOnline(event) && !event.joinUrl) problems.joinUrl = 'Enter the link that guests will join by';
  event.ticketTypes.forEach(({ salesStart, salesEnd }, index) => {
    if (!salesStart) return;
    if (salesStart >= event.endAt)
      problems[`ticketTypes.${index}.salesStart`] = 'Sales must open before the event ends';
    if (salesEnd && salesEnd <= salesStart) {
      problems[`ticketTypes.${index}.salesEnd`] = 'Sales must close after they open';
    }
  });
  return problems;
}

const moment = z.iso
  .datetime({ offset: true, error: 'Enter a time such as 2027-03-20T19:00:00Z' })
  .pipe(eventTime)
  .transform((time) => new Date(time));

export const discoverQuery = pageQuery
  .extend({
    where: z.enum(['nearby', 'online'], 'Choose nearby or online').default('nearby'),
    lat: fromQuery(latitude).optional(),
    lng: fromQuery(longitude).optional(),
    q: text(100).default(''),
    from: moment.optional(),
    to: moment.optional(),
  })
  .refine(({ where, lat, lng }) => where === 'online' || (lat !== undefined && lng !== undefined), {
    path: ['lat'],
    error: 'Send a latitude and a longitude',
  });

export const hostedQuery = pageQuery.extend({
  when: z.enum(['upcoming', 'past'], 'Choose upcoming or past').default('upcoming'),
});
