import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { moveBy } from '@pinfolk/common/geo';
import { DAY } from '@pinfolk/common/time';
import { createEventTimes, createTicketType, publishEvent } from '../../test/support/events.js';
import { uploadImage } from '../../test/support/images.js';
import { holdSeats } from '../../test/support/orders.js';
import { createIsolatedPosition } from '../../test/support/presence.js';
import { assertInvalid } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';

// A zone far from UTC and from every event here, so that any use of the server's own zone fails a test.
process.env.TZ = 'Asia/Kathmandu';

const server = await serverForFile({ environment: { APPLE_TEAM_ID: 'TEAM1', ANDROID_CERT_FINGERPRINTS: 'AA:BB' } });
const organiser = await server.signUp();
const viewer = await server.signUp();

const ONLINE = { mode: 'virtual', joinUrl: 'https://meet.example.com/room' };

const getList = (path, params) => viewer.get(`${path}?${new URLSearchParams(params)}`);
const listTitles = async (path, params) => (await getList(path, params)).items.map((event) => event.title);

/** Publishes `count` identical events at `position`. All but the first are inserted directly, which is much faster. */
async function publishMany(position, count) {
  const { Event, TicketType } = server.ctx.models;
  const { id, ticketTypes } = await publishEvent(organiser, position);
  const columns = await Event.findByPk(id, { raw: true });
  const copies = await Event.bulkCreate(Array.from({ length: count - 1 }, () => ({ ...columns, id: randomUUID() })));
  await TicketType.bulkCreate(
    copies.map((copy) => ({ ...ticketTypes[0], id: randomUUID(), eventId: copy.id, position: 0 })),
  );
}

describe('GET /nearby/events', () => {
  test('returns the events within the radius, nearest first', async () => {
    const origin = createIsolatedPosition();
    await publishEvent(organiser, { title: 'Middle', ...moveBy(origin, 0.8, 0) });
    await publishEvent(organiser, { title: 'Near', ...moveBy(origin, 0, 0.2) });
    await publishEvent(organiser, { title: 'Outside', ...moveBy(origin, 0.85, 0.85) });
    assert.deepEqual(await listTitles('/nearby/events', { ...origin, radiusKm: 1 }), ['Near', 'Middle']);
  });

  test('finds an event across longitude 180', async () => {
    await publishEvent(organiser, { title: 'Taveuni', lat: -16.8, lng: 179.999 });
    assert.deepEqual(await listTitles('/nearby/events', { lat: -16.8, lng: -179.999, radiusKm: 0.5 }), ['Taveuni']);
  });

  test('returns at most 100 events and sets `more`', async () => {
    const origin = createIsolatedPosition();
    await publishMany(origin, 101);
    const { items, more } = await getList('/nearby/events', origin);
    assert.deepEqual([items.length, more], [100, true]);
  });

  test('counts a hold as taken until it lapses, with no sweep', async (t) => {
    const origin = createIsolatedPosition();
    const event = await publishEvent(organiser, { ...origin, ticketTypes: [createTicketType({ quantity: 5 })] });
    const { heldUntil } = await holdSeats(viewer, event, { qty: 2 });
    assert.equal((await getList('/nearby/events', origin)).items[0].remaining, 3);
    t.mock.method(server.ctx.clock, 'now', () => new Date(heldUntil));
    assert.equal((await getList('/nearby/events', origin)).items[0].remaining, 5);
  });

  test('does not advertise the price of a type whose sales have closed', async () => {
    const origin = createIsolatedPosition();
    const closedType = createTicketType({ priceMinor: 500, salesEnd: '2020-01-01T00:00' });
    await publishEvent(organiser, { ...origin, ticketTypes: [closedType, createTicketType({ priceMinor: 900 })] });
    assert.equal((await getList('/nearby/events', origin)).items[0].minPriceMinor, 900);
  });
});

describe('GET /events', () => {
  test('returns the events within 25 km, soonest first', async () => {
    const origin = createIsolatedPosition();
    await publishEvent(organiser, { title: 'Later', ...origin, ...createEventTimes(2 * DAY) });
    await publishEvent(organiser, { title: 'Sooner', ...moveBy(origin, 0, 24.5), ...createEventTimes(DAY) });
    await publishEvent(organiser, { title: 'Outside', ...moveBy(origin, 25.5, 0) });
    assert.deepEqual(await listTitles('/events', origin), ['Sooner', 'Later']);
  });

  test('finds an event across longitude 180', async () => {
    await publishEvent(organiser, { title: 'Chukotka', lat: 66, lng: -179.8 });
    assert.deepEqual(await listTitles('/events', { lat: 66, lng: 179.8 }), ['Chukotka']);
  });

  test('lists virtual and hybrid events as online', async () => {
    await publishEvent(organiser, { title: 'Origami virtual', ...ONLINE, ...createEventTimes(DAY) });
    await publishEvent(organiser, { title: 'Origami hybrid', ...ONLINE, mode: 'hybrid' });
    await publishEvent(organiser, { title: 'Origami in person' });
    const titles = await listTitles('/events', { where: 'online', q: 'origami' });
    assert.deepEqual(titles, ['Origami virtual', 'Origami hybrid']);
  });

  test('matches every term, in any order, ignoring case and accents', async () => {
    const origin = createIsolatedPosition();
    await publishEvent(organiser, { ...origin, title: 'Chess', venueName: 'Café Zürich' });
    await publishEvent(organiser, { ...origin, title: 'Poetry', venueName: 'Café Zürich' });
    assert.deepEqual(await listTitles('/events', { ...origin, q: ' ZURICH  chess' }), ['Chess']);
  });

  for (const character of ['%', '_', '\\', '％']) {
    test(`matches ${character} literally`, async () => {
      const origin = createIsolatedPosition();
      await publishEvent(organiser, { ...origin, title: `100${character} vinyl` });
      await publishEvent(organiser, { ...origin, title: '1000 records' });
      assert.deepEqual(await listTitles('/events', { ...origin, q: `100${character}` }), [`100${character} vinyl`]);
    });
  }

  test('returns the events that overlap `from` and `to`', async () => {
    const origin = createIsolatedPosition();
    await publishEvent(organiser, { ...origin, title: 'Before', ...createEventTimes(DAY) });
    await publishEvent(organiser, { ...origin, title: 'Spanning', ...createEventTimes(DAY, 5 * DAY) });
    await publishEvent(organiser, { ...origin, title: 'After', ...createEventTimes(5 * DAY) });
    const { startAt: from, endAt: to } = createEventTimes(3 * DAY, DAY);
    assert.deepEqual(await listTitles('/events', { ...origin, from, to }), ['Spanning']);
  });

  test('pages through events that share a start time, returning each once', async () => {
    const origin = createIsolatedPosition();
    await publishMany(origin, 60);
    const firstPage = await getList('/events', origin);
    const secondPage = await getList('/events', { ...origin, cursor: firstPage.next });
    const ids = [...firstPage.items, ...secondPage.items].map((event) => event.id);
    assert.deepEqual([ids.length, new Set(ids).size, secondPage.next], [60, 60, undefined]);
  });

  test('rejects a nearby search with no position', () => assertInvalid(viewer.get('/events'), 'lat'));
});

describe('the public page', () => {
  test('has link-preview tags', async () => {
    const event = await publishEvent(organiser, { coverId: (await uploadImage(organiser)).id });
    const page = await server.guest.get(`/e/${event.id}`);
    for (const [property, content] of Object.entries({
      title: event.title,
      url: event.shareUrl,
      image: event.coverUrl,
    })) {
      assert.ok(page.includes(`property="og:${property}" content="${content}"`), `og:${property} is missing`);
    }
  });

  test('escapes all text that the organiser wrote', async () => {
    const markup = '"><script>alert(1)</script>';
    const { id } = await publishEvent(organiser, {
      title: markup,
      description: markup,
      venueName: markup,
      ticketTypes: [createTicketType({ name: markup })],
    });
    assert.doesNotMatch(await server.guest.get(`/e/${id}`), /<script/);
  });

  test('ignores punctuation after the id', async () => {
    const { id } = await publishEvent(organiser);
    assert.match(await server.guest.get(`/e/${id}.`), /Rooftop Jazz Night/);
  });

  test('responds to a truncated link with an HTML 404', async () => {
    const response = await server.guest.send('GET', '/e/3f2a');
    assert.deepEqual([response.status, response.headers.get('content-type')], [404, 'text/html; charset=utf-8']);
  });
});

describe('the calendar file', () => {
  test('starts at the UTC instant of the wall-clock time', async (t) => {
    t.mock.method(server.ctx.clock, 'now', () => new Date('2027-01-01'));
    const times = { tz: 'America/Los_Angeles', startAt: '2027-01-15T17:00', endAt: '2027-01-15T19:00' };
    const { id } = await publishEvent(organiser, times);
    assert.match(await server.guest.get(`/e/${id}/calendar.ics`), /^DTSTART:20270116T010000Z\r$/m);
  });

  test('escapes line breaks in text that the organiser wrote', async () => {
    const text = 'Jazz\r\nATTENDEE:a\rATTENDEE:b\nATTENDEE:c';
    const { id } = await publishEvent(organiser, { title: text, description: text, venueName: text });
    assert.doesNotMatch(await server.guest.get(`/e/${id}/calendar.ics`), /^ATTENDEE/m);
  });
});

describe('app-link files', () => {
  test('the iOS file names the app of APPLE_TEAM_ID', async () => {
    const { applinks } = await server.guest.get('/.well-known/apple-app-site-association');
    assert.deepEqual(applinks.details[0].appIDs, ['TEAM1.app.pinfolk']);
  });

  test('the Android file lists ANDROID_CERT_FINGERPRINTS', async () => {
    const [{ target }] = await server.guest.get('/.well-known/assetlinks.json');
    assert.deepEqual([target.package_name, target.sha256_cert_fingerprints], ['app.pinfolk', ['AA:BB']]);
  });
});
