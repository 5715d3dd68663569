import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { acceptInvitation, createInvitation, createOfflineScan } from '../../test/support/door.js';
import { createTicketType, publishEvent } from '../../test/support/events.js';
import { buyTickets } from '../../test/support/orders.js';
import { assertAbsent, dumpDatabase, marker } from '../../test/support/privacy.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const PRICE_MINOR = 7_654_321;

const server = await serverForFile();

async function signUpWithMarkers() {
  const profile = { email: `${marker('email')}@example.com`, displayName: marker('name'), bio: marker('bio') };
  return { ...(await server.signUp(profile)), markers: Object.values(profile) };
}

const [organiser, staff, namedBuyer, unnamedBuyer] = await Promise.all(Array.from({ length: 4 }, signUpWithMarkers));
const event = await publishEvent(organiser, { ticketTypes: [createTicketType({ priceMinor: PRICE_MINOR })] });
const holderName = marker('holder');
const [namedTicket] = (await buyTickets(namedBuyer, event, { holderName })).tickets;
const [unnamedTicket] = (await buyTickets(unnamedBuyer, event)).tickets;
const invitation = await createInvitation(organiser, event);
await acceptInvitation(staff, invitation);

const DOOR_REQUESTS = [
  ['post', 'check-ins', { code: namedTicket.reference, scanId: randomUUID() }],
  ['post', 'check-ins/sync', { scans: [createOfflineScan(namedTicket.reference)] }],
  ['post', 'check-ins/undo', { code: unnamedTicket.reference }],
  ['get', 'door-list'],
  ['get', 'door-counts'],
  ['get', 'door-guests?q=guest'],
  ['get', `door-guests?q=${holderName}`],
  ['get', 'conflicts'],
];

const ORGANISER_REQUESTS = [
  ['get', 'stats'],
  ['get', 'attendees'],
  ['get', 'attendees.csv'],
  ['post', 'announcements', { text: 'Doors open at seven' }],
  ['get', 'announcements'],
  ['get', 'staff'],
  ['post', 'staff/invitations'],
  ['delete', `staff/${randomUUID()}`],
];

const sendRequest = (member, [method, path, body]) => member[method](`/events/${event.id}/${path}`, body);

async function assertForbidden(member, requests) {
  for (const request of requests) await assert.rejects(sendRequest(member, request), { status: 403 }, request[1]);
}

// Every flow runs once, with each member's socket open. The tests then search what each of them received.
const sockets = await Promise.all([organiser, staff, unnamedBuyer].map((member) => member.connect()));
for (const request of DOOR_REQUESTS) await sendRequest(staff, request);
await staff.get('/me/staffed-events');
await staff.get('/me/export');
for (const request of [...DOOR_REQUESTS, ...ORGANISER_REQUESTS]) await sendRequest(organiser, request);
await sockets[0].next('event:stats', (stats) => stats.conflictCount === 1);
await server.finishJobs();
sockets.forEach((socket) => socket.close());

test('a ticket holder gets 403 from every door and dashboard route', async () => {
  await assertForbidden(unnamedBuyer, [...DOOR_REQUESTS, ...ORGANISER_REQUESTS]);
});

test('door staff get 403 from every organiser route', async () => {
  await assertForbidden(staff, ORGANISER_REQUESTS);
});

test('door staff cannot refund an order', async () => {
  await assert.rejects(staff.post(`/orders/${namedTicket.orderId}/refund`), { status: 404 });
});

test('door staff receive no price, revenue or order id', () => {
  assertAbsent(staff.seen, ['Minor"', `:${PRICE_MINOR}`, `:${2 * PRICE_MINOR}`, namedTicket.orderId]);
});

test('event:stats reaches neither door staff nor a holder', () => {
  assert.deepEqual([...sockets[1].unread('event:stats'), ...sockets[2].unread('event:stats')], []);
});

test('the organiser and door staff receive no holder’s contact, hidden field, member id or ticket code', () => {
  const privateValues = [namedBuyer, unnamedBuyer].flatMap((buyer) => [...buyer.markers, buyer.id]);
  assertAbsent([...organiser.seen, ...staff.seen], [...privateValues, namedTicket.code, unnamedTicket.code]);
});

test('the name on a ticket is never linked to its holder’s handle', async () => {
  const { items } = await organiser.get(`/events/${event.id}/attendees?q=${namedBuyer.handle}`);
  assert.deepEqual(items, []);
  assertAbsent([...organiser.seen, ...staff.seen], [namedBuyer.handle]);
});

test('the organiser and door staff receive none of each other’s private values', () => {
  assertAbsent(organiser.seen, staff.markers);
  assertAbsent(staff.seen, organiser.markers);
});

test('the door list holds no code, reference, name or handle', async () => {
  const list = JSON.stringify(await staff.get(`/events/${event.id}/door-list`));
  assertAbsent([list], [namedTicket.code, namedTicket.reference, holderName, unnamedBuyer.handle]);
});

test('an announcement reveals neither the organiser’s contact nor another holder’s', async () => {
  const messages = (await server.inbox.read(namedBuyer.email)).filter(({ text }) => text.includes('Doors open'));
  assertAbsent(messages.map(JSON.stringify), [...organiser.markers, unnamedBuyer.email]);
});

test('the database holds no invitation token', async () => {
  assertAbsent(await dumpDatabase(server), [invitation.token]);
});

test('the log holds no invitation token, reference or searched name', () => {
  assertAbsent(server.logs, [invitation.token, namedTicket.reference, holderName]);
});
