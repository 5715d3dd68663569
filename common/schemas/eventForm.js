import { z } from 'zod';
import { parsePrice, toDecimal } from '../money.js';
import { eventSchema, findEventErrors, isOnline } from './events.js';

const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([,. '’]\d{3})+)$/;

/** Parses a typed whole number, with or without thousands separators. Returns undefined for any other `input`. */
export function parseCount(input) {
  const number = input.normalize('NFKC').trim();
  return WHOLE_NUMBER.test(number) ? Number(number.replace(/\D/g, '')) : undefined;
}

/** Returns the quantity of a ticket type in the form. An empty quantity means the whole `capacity`. */
export const parseQuantity = (type, capacity) => parseCount(type.quantity.trim() || capacity);

const toRequestBody = ({ currency, ticketTypes, ...values }) => ({
  ...values,
  // The field is hidden for an in-person event, so its leftover text must not fail validation.
  joinUrl: isOnline(values) ? values.joinUrl.trim() : null,
  capacity: parseCount(values.capacity),
  ticketTypes: ticketTypes.map((type) => ({
    ...type,
    currency,
    priceMinor: parsePrice(type.price, currency).priceMinor,
    quantity: parseQuantity(type, values.capacity),
  })),
});

/** Validates the Event Editor's values, whose numbers are typed text, and outputs the body of `POST /events`. */
export const eventFormSchema = z.transform((values, check) => {
  const addError = (path, message) => check.issues.push({ code: 'custom', input: values, path, message });
  const body = toRequestBody(values);
  const result = eventSchema.safeParse(body);

  // A field shows its first error only, so the most specific ones are added first.
  values.ticketTypes.forEach(({ price }, index) => {
    const { error } = parsePrice(price, values.currency);
    if (error) addError(['ticketTypes', index, 'price'], error);
  });
  for (const { path, message } of result.error?.issues ?? []) addError(path, message);
  for (const [field, message] of Object.entries(findEventErrors(body))) addError(field.split('.'), message);
  return result.data;
});

/** Returns the Event Editor's values for a presented `event` that also has its `joinUrl`. */
export function toFormValues(event) {
  const fillsCapacity = (type) => event.ticketTypes.length === 1 && type.quantity === event.capacity;
  return {
    title: event.title,
    description: event.description,
    coverId: event.coverId,
    coverUrl: event.coverUrl ?? null,
    mode: event.mode,
    venueName: event.venueName ?? null,
    lat: event.lat ?? null,
    lng: event.lng ?? null,
    joinUrl: event.joinUrl ?? '',
    startAt: event.startLocal,
    endAt: event.endLocal,
    tz: event.tz,
    capacity: String(event.capacity),
    currency: event.currency,
    ticketTypes: event.ticketTypes.map((type) => ({
      id: type.id,
      name: type.name,
      price: toDecimal(type.priceMinor, event.currency),
      quantity: fillsCapacity(type) ? '' : String(type.quantity),
      salesStart: type.salesStartLocal ?? null,
      salesEnd: type.salesEndLocal ?? null,
    })),
  };
}
