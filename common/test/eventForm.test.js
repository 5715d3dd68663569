import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventFormSchema } from '../schemas/eventForm.js';

const TICKET_TYPE = { id: null, name: 'Standard', price: '19,99', quantity: '50', salesStart: null, salesEnd: null };

const parseForm = (overrides) =>
  eventFormSchema.safeParse({
    title: 'Rooftop Jazz Night',
    mode: 'in_person',
    lat: 52.52,
    lng: 13.4,
    joinUrl: '',
    startAt: '2027-03-20T19:00',
    endAt: '2027-03-20T22:00',
    capacity: '100',
    currency: 'EUR',
    ticketTypes: [TICKET_TYPE],
    ...overrides,
  });

const listInvalidFields = (overrides) => parseForm(overrides).error.issues.map(({ path }) => path.join('.'));

test('a typed price becomes minor units in the currency of the event', () => {
  const [{ priceMinor, currency }] = parseForm().data.ticketTypes;
  assert.deepEqual([priceMinor, currency], [1999, 'EUR']);
});

test('a capacity may have a thousands separator', () => {
  assert.equal(parseForm({ capacity: '2.000' }).data.capacity, 2000);
});

test('a fractional capacity is invalid', () => {
  assert.deepEqual(listInvalidFields({ capacity: '2.5' }), ['capacity']);
});

test('an empty quantity means the whole capacity', () => {
  assert.equal(parseForm({ ticketTypes: [{ ...TICKET_TYPE, quantity: '' }] }).data.ticketTypes[0].quantity, 100);
});

test('leftover join link text is ignored for an in-person event', () => {
  assert.equal(parseForm({ joinUrl: 'not a link' }).data.joinUrl, null);
});

test('field errors and cross-field errors are reported together', () => {
  assert.deepEqual(listInvalidFields({ title: '', endAt: '2027-03-20T18:00' }), ['title', 'endAt']);
});
