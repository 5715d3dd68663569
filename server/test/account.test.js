import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { HOUR } from '@pinfolk/common/time';
import { createActiveMember, findViewsShowingMember } from '../../test/support/activeMember.js';
import { sendMessage } from '../../test/support/chat.js';
import { publishEvent } from '../../test/support/events.js';
import { buyTickets, holdSeats } from '../../test/support/orders.js';
import { failOperation } from '../../test/support/paypal.js';
import { assertAbsent, dumpDatabase } from '../../test/support/privacy.js';
import { countStatuses } from '../../test/support/refusals.js';
import { assertCleanAudit, countRemainingSeats, createMembers, createSale } from '../../test/support/sales.js';
import { serverForFile } from '../../test/support/serverForFile.js';
import { waitUntil } from '../../test/support/waitUntil.js';

const FIND_MEMBER_TABLES = `
  select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'members'::regclass order by 1`;

const FIND_LOCK_WAITS = `select pid from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'`;

// These hold no text of a member's, and only an operator, a moderator or a pending match writes to them.
const TABLES_OUTSIDE_FIXTURE = ['moderation_actions', 'payouts', 'suspensions', 'unseen_matches'];

const server = await serverForFile();
const fixture = await createActiveMember(server);
const { member, friend, neighbour, organiser, markers, attendedEvent, hostedEvent } = fixture;
const exported = await member.get('/me/export');

describe('a member who has used every feature', () => {
  test('has a row in every table that references members', async () => {
    const memberRows = (await dumpDatabase(server)).filter((row) => row.includes(member.id));
    const tableNames = (await server.ctx.db.rows(FIND_MEMBER_TABLES)).map(({ name }) => name);

    const unusedTables = tableNames.filter((name) => !memberRows.some((row) => row.startsWith(`public.${name} `)));

    assert.deepEqual(unusedTables, TABLES_OUTSIDE_FIXTURE, 'createActiveMember must use each new feature');
  });

  test("appears in each of the other members' views", async () => {
    const { visibleIn, allViews } = await findViewsShowingMember(fixture);

    assert.deepEqual(visibleIn, allViews);
  });

  test('gets every text that they wrote in the export', () => {
    const exportText = JSON.stringify(exported);

    const missingMarkers = Object.keys(markers).filter((name) => !exportText.includes(markers[name]));

    assert.deepEqual(missingMarkers, []);
  });

  test("gets no token, PayPal secret or other member's contact in the export", () => {
    const secrets = [member.accessToken, member.refreshToken, 'client-secret', friend.email, organiser.email];

    assertAbsent([JSON.stringify(exported)], secrets);
  });

  test('gets no map identity of their dating match in the export', () => {
    assertAbsent([JSON.stringify(exported)], [fixture.match.id, fixture.match.handle]);
  });

  test('is warned that deletion loses paid tickets and money owed', async () => {
    const { items } = await member.get('/me/deletion');

    const text = items.map(({ message }) => message).join('\n');
    assert.match(text, /paid ticket will stop working/);
    assert.match(text, /10\.00 of ticket sales/);
  });

  test('cannot delete the account while an upcoming event has guests', async () => {
    await assert.rejects(member.delete('/me'), { status: 409, code: 'events_with_guests' });
  });
});

describe('after that member cancels their event and deletes the account', () => {
  let memberSocket;
  let friendSocket;

  before(async () => {
    [memberSocket, friendSocket] = await Promise.all([member.connect(), friend.connect()]);
    await member.post(`/events/${hostedEvent.id}/cancel`);
    await server.finishJobs();
    await member.delete('/me');
    await server.finishJobs();
  });

  test('a database dump contains none of their markers or ids', async () => {
    const ids = [
      member.id,
      `${member.handle},`,
      fixture.datingProfile.id,
      fixture.promotion.id,
      fixture.conversationId,
    ];

    assertAbsent(await dumpDatabase(server), [...Object.values(markers), ...ids]);
  });

  test('their images return 404', async () => {
    const responses = await Promise.all(exported.images.map(({ url }) => fetch(url)));

    assert.deepEqual(
      responses.map(({ status }) => status),
      [404, 404, 404, 404],
    );
  });

  test('their access and refresh tokens return 401', async () => {
    await assert.rejects(member.get('/me'), { status: 401 });
    await assert.rejects(server.guest.post('/auth/refresh', { refreshToken: member.refreshToken }), { status: 401 });
  });

  test('their socket is closed and cannot reconnect', async () => {
    await memberSocket.closed();

    await assert.rejects(member.connect(), /sign in again/);
  });

  test("they appear in none of the other members' views", async () => {
    assert.deepEqual((await findViewsShowingMember(fixture)).visibleIn, []);
  });

  test("their messages and request no longer count towards other members' badges", async () => {
    assert.deepEqual(await friend.get('/me/inbox-counts'), { unreadMessages: 1, incomingRequests: 0 });
    assert.deepEqual(await neighbour.get('/me/inbox-counts'), { unreadMessages: 0, incomingRequests: 0 });
  });

  test('a message to them is rejected with the neutral reason', async () => {
    const { error } = await sendMessage(friendSocket, fixture.conversationId, 'Are you there?');

    assert.equal(error.message, 'This chat is no longer available');
  });

  test("an organiser's dashboard releases their seats, and keeps their payment and the check-in they made", async () => {
    const { sold, held, checkedIn, staffCount, revenueMinor } = await organiser.get(
      `/events/${attendedEvent.id}/stats`,
    );

    const expected = { sold: 1, held: 0, checkedIn: 1, staffCount: 0, revenueMinor: 1000 };
    assert.deepEqual({ sold, held, checkedIn, staffCount, revenueMinor }, expected);
  });

  test('their buyer keeps the record of the refund', async () => {
    assert.equal((await friend.get(`/orders/${fixture.friendOrder.id}`)).status, 'refunded');
  });

  test('the seat and money audit is clean', () => assertCleanAudit(server));

  test('signing up with the same address creates a new, empty member', async () => {
    const newMember = await server.signUp({ email: member.email });

    const { email: _emailMarker, ...contentMarkers } = markers;
    assertAbsent([JSON.stringify(await newMember.get('/me/export'))], [member.id, ...Object.values(contentMarkers)]);
  });
});

describe('account deletion', () => {
  test('is blocked until the refunds of a cancelled event have finished', async () => {
    const sale = await createSale(server);
    await buyTickets(sale.buyer, sale.event);
    failOperation(server, 'refundCapture', 422, 'REFUND_FAILED_INSUFFICIENT_FUNDS');
    await sale.organiser.post(`/events/${sale.event.id}/cancel`);
    await server.finishJobs();

    await assert.rejects(sale.organiser.delete('/me'), { status: 409, code: 'refunds_unfinished' });

    server.paypal.setInterceptor();
    await server.advance(24 * HOUR);
    await assert.doesNotReject(sale.organiser.delete('/me'));
  });

  test('releases tickets and holds at several events', async () => {
    const [buyer] = await createMembers(server, 1);
    const sales = await Promise.all([10, 20].map((capacity) => createSale(server, { capacity })));
    for (const { event, buyer: otherBuyer } of sales) {
      await buyTickets(otherBuyer, event);
      await buyTickets(buyer, event, { qty: 2 });
      await holdSeats(buyer, event, { qty: 3 });
    }

    await buyer.delete('/me');

    assert.deepEqual(await Promise.all(sales.map(({ event }) => countRemainingSeats(friend, event))), [9, 19]);
    await assertCleanAudit(server);
  });

  test("is not blocked by an organiser's RSVP to their own event", async () => {
    const [host] = await createMembers(server, 1);
    await host.post(`/events/${(await publishEvent(host)).id}/rsvp`);

    await assert.doesNotReject(host.delete('/me'));
  });

  test('does not lock the member while it waits for one of their events', async () => {
    const { db, models } = server.ctx;
    const [host, guest] = await createMembers(server, 2);
    const event = await publishEvent(host);
    await guest.post(`/events/${event.id}/rsvp`);

    let deletion;
    await db.transaction(async (transaction) => {
      await models.Event.findByPk(event.id, { lock: true, transaction });
      deletion = guest.send('DELETE', '/me');
      await waitUntil(async () => (await db.rows(FIND_LOCK_WAITS)).length > 0);
      await db.rows('select from members where id = $id for key share nowait', { id: guest.id }, transaction);
    });

    assert.equal((await deletion).status, 204);
  });

  test('concurrent with an RSVP leaves no seat taken and causes no server error', async () => {
    const [host, ...guests] = await createMembers(server, 9);
    const event = await publishEvent(host);

    const requests = guests.flatMap((guest) => [guest.delete('/me'), guest.post(`/events/${event.id}/rsvp`)]);
    const statusCounts = await countStatuses(requests);

    assert.equal(statusCounts[500], undefined);
    assert.equal((await host.get(`/events/${event.id}/stats`)).sold, 0);
  });
});

test('a transaction that PostgreSQL aborts for a deadlock runs again', async () => {
  const { db } = server.ctx;
  const statements = ["do 'begin raise deadlock_detected; end'", 'select 1 as value'];

  const rows = await db.transaction((transaction) => db.rows(statements.shift(), {}, transaction));

  assert.deepEqual(rows, [{ value: 1 }]);
});
