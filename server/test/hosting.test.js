import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { DAY } from '@pinfolk/common/time';
import { createDraft, createEventTimes, createTicketType, publishEvent } from '../../test/support/events.js';
import { uploadImage } from '../../test/support/images.js';
import { assertInvalid } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();
const organiser = await server.signUp();

const JOIN_URL = 'https://meet.example.com/room';

describe('creating an event', () => {
  test('returns a draft with the seats remaining on each ticket type', async () => {
    const event = await createDraft(organiser, { capacity: 30, ticketTypes: [createTicketType({ quantity: 20 })] });
    assert.deepEqual([event.status, event.remaining, event.ticketTypes[0].remaining], ['draft', 20, 20]);
  });

  test('adds one free type as large as the capacity when none is sent', async () => {
    const { ticketTypes } = await createDraft(organiser, { capacity: 30 });
    assert.deepEqual(
      ticketTypes.map(({ priceMinor, quantity }) => ({ priceMinor, quantity })),
      [{ priceMinor: 0, quantity: 30 }],
    );
  });

  test('caps the remaining seats of a type at the capacity', async () => {
    const event = await createDraft(organiser, { capacity: 5, ticketTypes: [createTicketType({ quantity: 20 })] });
    assert.equal(event.ticketTypes[0].remaining, 5);
  });

  test('discards the venue of a virtual event', async () => {
    const { venueName, lat } = await createDraft(organiser, { mode: 'virtual', joinUrl: JOIN_URL });
    assert.deepEqual([venueName, lat], [undefined, undefined]);
  });

  const overrideTypes = (...overrides) => ({ ticketTypes: overrides.map(createTicketType) });
  const INVALID_INPUTS = [
    ['a blank title', 'title', { title: '  ' }],
    ['a capacity over the limit', 'capacity', { capacity: 100_001 }, /to 100,000/],
    ['an end before the start', 'endAt', createEventTimes(DAY, -1000)],
    ['30 February', 'startAt', { startAt: '2090-02-30T19:00' }],
    ['an unknown time zone', 'tz', { tz: 'Mars/Olympus' }],
    ['a time zone abbreviation', 'tz', { tz: 'BST' }],
    ['an in-person event with no position', 'lat', { lat: null }],
    ['a hybrid event with no join URL', 'joinUrl', { mode: 'hybrid' }],
    ['a javascript: join URL', 'joinUrl', { mode: 'virtual', joinUrl: 'javascript:alert(1)' }],
    ['an unknown cover', 'coverId', { coverId: randomUUID() }],
    ['a price in NGN', 'ticketTypes.0.currency', overrideTypes({ currency: 'NGN' })],
    ['a price of TWD 99.50', 'ticketTypes.0.priceMinor', overrideTypes({ currency: 'TWD', priceMinor: 99.5 })],
    ['two currencies', 'ticketTypes.1.currency', overrideTypes({}, { currency: 'EUR' })],
    ['sales that open after the end', 'ticketTypes.0.salesStart', overrideTypes({ salesStart: '2090-01-01T10:00' })],
    ['21 ticket types', 'ticketTypes', overrideTypes(...Array(21).fill({})), /at most 20 ticket types/],
  ];
  for (const [description, field, overrides, messagePattern] of INVALID_INPUTS) {
    test(`rejects ${description}, naming ${field}`, () =>
      assertInvalid(createDraft(organiser, overrides), field, messagePattern));
  }
});

test('a longitude too small for PostgreSQL to multiply is stored as 0', async () => {
  assert.equal((await createDraft(organiser, { lat: 89.99999999, lng: 1e-320 })).lng, 0);
});

describe('time zones', () => {
  const createInBerlin = (startAt, endAt) => createDraft(organiser, { tz: 'Europe/Berlin', startAt, endAt });

  test('a time that the clock change skips is rejected', () =>
    assertInvalid(createInBerlin('2027-03-28T02:30', '2027-03-28T05:00'), 'startAt'));

  test('an event across the autumn clock change is an hour longer', async () => {
    const { startAt, endAt } = await createInBerlin('2027-10-30T22:00', '2027-10-31T04:00');
    assert.deepEqual([startAt, endAt], ['2027-10-30T20:00:00.000Z', '2027-10-31T03:00:00.000Z']);
  });

  test('a repeated time resolves to its first occurrence', async () => {
    const { startAt } = await createInBerlin('2027-10-31T02:30', '2027-10-31T04:00');
    assert.equal(startAt, '2027-10-31T00:30:00.000Z');
  });

  test('saving an unchanged wall-clock time keeps its second occurrence', async () => {
    const event = await createInBerlin('2027-10-31T02:30+01:00', '2027-10-31T04:00');
    const saved = await organiser.patch(`/events/${event.id}`, { startAt: event.startLocal });
    assert.equal(saved.startAt, '2027-10-31T01:30:00.000Z');
  });

  test('a sales window is read in the zone of the event', async () => {
    const { ticketTypes } = await createDraft(organiser, {
      tz: 'America/New_York',
      startAt: '2027-04-01T19:00',
      endAt: '2027-04-01T22:00',
      ticketTypes: [createTicketType({ salesStart: '2027-03-20T10:00' })],
    });
    const [{ salesStart, salesStartLocal }] = ticketTypes;
    assert.deepEqual([salesStart, salesStartLocal], ['2027-03-20T14:00:00.000Z', '2027-03-20T10:00']);
  });

  test('the zone name is stored in standard letter case', async () => {
    const { tz } = await createDraft(organiser, { tz: 'europe/BERLIN' });
    assert.equal(tz, 'Europe/Berlin');
  });

  test('the zone defaults from the venue', async () => {
    const { tz } = await createDraft(organiser, { tz: undefined, lat: 35.68, lng: 139.76 });
    assert.equal(tz, 'Asia/Tokyo');
  });
});

describe('editing an event', () => {
  test('keeps the fields that are omitted', async () => {
    const event = await publishEvent(organiser, { ticketTypes: [createTicketType({ currency: 'EUR' })] });
    assert.deepEqual(await organiser.patch(`/events/${event.id}`, { title: 'New' }), { ...event, title: 'New' });
  });

  test('updates, adds, removes and reorders ticket types by id', async () => {
    const event = await createDraft(organiser, { ticketTypes: [createTicketType(), createTicketType()] });
    const keptType = { ...event.ticketTypes[0], name: 'Renamed' };
    const { ticketTypes } = await organiser.patch(`/events/${event.id}`, {
      ticketTypes: [createTicketType({ name: 'Added' }), keptType],
    });
    assert.deepEqual(ticketTypes, [{ ...keptType, id: ticketTypes[0].id, name: 'Added' }, keptType]);
  });

  test('rejects the id of a ticket type of another event', async () => {
    const [event, otherEvent] = [await createDraft(organiser), await createDraft(organiser)];
    const change = { ticketTypes: otherEvent.ticketTypes };
    await assertInvalid(organiser.patch(`/events/${event.id}`, change), 'ticketTypes.0.id');
  });

  test('raises the default free type with the capacity', async () => {
    const event = await publishEvent(organiser, { capacity: 10 });
    assert.equal((await organiser.patch(`/events/${event.id}`, { capacity: 25 })).remaining, 25);
  });

  test('deletes a cover that is replaced', async () => {
    const event = await createDraft(organiser, { coverId: (await uploadImage(organiser)).id });
    await organiser.patch(`/events/${event.id}`, { coverId: (await uploadImage(organiser)).id });
    assert.equal((await fetch(event.coverUrl)).status, 404);
  });

  test('rejects moving a published event into the past', async () => {
    const event = await publishEvent(organiser);
    await assertInvalid(organiser.patch(`/events/${event.id}`, createEventTimes(-DAY)), 'endAt');
  });
});

describe('publishing and deleting', () => {
  test('an event that is already over cannot be published', () =>
    assertInvalid(publishEvent(organiser, createEventTimes(-DAY)), 'endAt'));

  test('publishing twice changes nothing', async () => {
    const event = await publishEvent(organiser);
    assert.deepEqual(await organiser.post(`/events/${event.id}/publish`), event);
  });

  test('a draft can be deleted', async () => {
    const { id } = await createDraft(organiser);
    await organiser.delete(`/events/${id}`);
    await assert.rejects(organiser.get(`/events/${id}`), { status: 404 });
  });

  test('a published event cannot be deleted', async () => {
    const { id } = await publishEvent(organiser);
    await assert.rejects(organiser.delete(`/events/${id}`), { status: 409, code: 'not_draft' });
  });
});
