import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { before, describe, test } from 'node:test';
import { createKeyring } from '@pinfolk/server/keyring';
import { createActiveMember, findViewsShowingMember } from '../../test/support/activeMember.js';
import { scanCode } from '../../test/support/door.js';
import { createTicketType, publishEvent } from '../../test/support/events.js';
import { sendReport, signUpModerator, suspendMember } from '../../test/support/moderation.js';
import { buyTickets, listEventTickets } from '../../test/support/orders.js';
import { assertCleanAudit, readOrder } from '../../test/support/sales.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const SUSPENDED_ERROR = { status: 403, code: 'suspended' };

const server = await serverForFile();
const moderator = await signUpModerator(server);
const fixture = await createActiveMember(server);
const { member, friend, organiser, attendedEvent, hostedEvent } = fixture;

async function suspendAndDeleteMember() {
  const suspendedMember = await server.signUp();
  const liftSuspension = await suspendMember(server, suspendedMember);
  await suspendedMember.delete('/me');
  return { email: suspendedMember.email, liftSuspension };
}

describe('after a member who has used every feature is suspended', () => {
  let memberSocket;
  let liftSuspension;

  before(async () => {
    memberSocket = await member.connect();
    liftSuspension = await suspendMember(server, member);
    await server.finishJobs();
  });

  test("they appear in none of the other members' views", async () => {
    assert.deepEqual((await findViewsShowingMember(fixture)).visibleIn, []);
  });

  test("their messages no longer count towards another member's badge", async () => {
    assert.equal((await friend.get('/me/inbox-counts')).unreadMessages, 1);
  });

  test('their upcoming event is cancelled and its buyer is refunded', async () => {
    const [ticket] = await listEventTickets(friend, hostedEvent);

    assert.deepEqual([ticket.event.status, ticket.status, ticket.refund], ['cancelled', 'cancelled', 'refunded']);
  });

  test('the seat and money audit is clean', () => assertCleanAudit(server));

  test('their requests return 403', () => assert.rejects(member.get('/me'), SUSPENDED_ERROR));

  test('their socket is closed and cannot reconnect', async () => {
    await memberSocket.closed();

    await assert.rejects(member.connect(), /suspended/);
  });

  test('they are emailed the reason and the reference that the app shows', async () => {
    const { reference } = await member.get('/me/suspension');

    const emails = await server.inbox.read(member.email);
    assert.ok(emails.some(({ text }) => text.includes(`Reason: Spam. Reference: ${reference}.`)));
  });

  test('their own tickets still scan as valid', async () => {
    const [ticket] = await listEventTickets(member, attendedEvent);

    assert.equal((await scanCode(organiser, attendedEvent, ticket.code)).result, 'valid');
  });

  test('they can still export their data', async () => {
    assert.equal((await member.get('/me/export')).suspension.reason, 'spam');
  });

  test('a moderator finds the suspension by its reference, in any case and spacing', async () => {
    await suspendMember(server, await server.signUp());
    const { reference } = await member.get('/me/suspension');

    const query = new URLSearchParams({ q: reference.toLowerCase().replace('-', ' ') });
    const { items } = await moderator.get(`/moderation/suspensions?${query}`);

    assert.deepEqual(
      items.map((suspension) => suspension.reference),
      [reference],
    );
  });

  test('lifting the suspension restores their access and their chats', async () => {
    await liftSuspension();

    assert.equal((await member.get('/me')).suspended, false);
    assert.equal((await friend.get('/me/inbox-counts')).unreadMessages, 3);
  });
});

describe('a suspension', () => {
  test("refunds the buyers of each of its member's events", async () => {
    const host = await server.signUp();
    const overrides = { ticketTypes: [createTicketType()] };
    const events = [await publishEvent(host, overrides), await publishEvent(host, overrides)];
    const purchases = await Promise.all(events.map((event) => buyTickets(friend, event)));

    await suspendMember(server, host);
    await server.finishJobs();

    for (const { order } of purchases) assert.equal((await readOrder(friend, order)).status, 'refunded');
    await assertCleanAudit(server);
  });

  test('survives any number of account deletions', async () => {
    const { email } = await suspendAndDeleteMember();
    await (await server.signUp({ email })).delete('/me');

    const thirdAccount = await server.signUp({ email });

    await assert.rejects(thirdAccount.get('/me'), SUSPENDED_ERROR);
  });

  test('can be lifted while its member has no account', async () => {
    const { email, liftSuspension } = await suspendAndDeleteMember();

    await liftSuspension();

    const newAccount = await server.signUp({ email });
    assert.equal((await newAccount.get('/me')).suspended, false);
  });

  test('can be lifted after its member has signed up again', async () => {
    const { email, liftSuspension } = await suspendAndDeleteMember();
    const newAccount = await server.signUp({ email });

    await liftSuspension();

    assert.equal((await newAccount.get('/me')).suspended, false);
  });

  test('is created once when two reports about one member are upheld concurrently', async () => {
    const target = await server.signUp();
    const reportIds = await Promise.all(
      [friend, organiser].map((reporter) => sendReport(server, reporter, { targetId: target.id })),
    );

    await Promise.all(reportIds.map((reportId) => moderator.post(`/moderation/reports/${reportId}/suspend`)));

    const [newestSuspension] = (await moderator.get('/moderation/suspensions')).items;
    assert.deepEqual(newestSuspension.reports.map(({ id }) => id).sort(), reportIds.sort());
  });
});

describe('after a key is added at the front of SECRET_KEYS', () => {
  let suspendedEmail;

  before(async () => {
    suspendedEmail = (await suspendAndDeleteMember()).email;
    server.ctx.keys = createKeyring([randomBytes(32), ...server.ctx.settings.SECRET_KEYS]);
  });

  test('a suspended contact is still suspended', async () => {
    const newAccount = await server.signUp({ email: suspendedEmail });

    await assert.rejects(newAccount.get('/me'), SUSPENDED_ERROR);
  });

  test('old messages, request notes and reports decrypt', async () => {
    const { message, requestNote, reportDetails } = fixture.markers;

    const exportText = JSON.stringify(await member.get('/me/export'));

    for (const text of [message, requestNote, reportDetails]) assert.ok(exportText.includes(text), text);
  });

  test('an old ticket code verifies', async () => {
    const [ticket] = await listEventTickets(friend, attendedEvent);

    assert.equal((await scanCode(organiser, attendedEvent, ticket.code)).result, 'already_used');
  });

  test('an old PayPal secret takes a payment', async () => {
    const event = await publishEvent(member, { ticketTypes: [createTicketType()] });

    assert.equal((await buyTickets(friend, event)).order.status, 'paid');
  });
});
