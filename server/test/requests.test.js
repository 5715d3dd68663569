import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { after, DAY, HOUR, SECOND } from '@pinfolk/common/time';
import { getPagedIds, insertMembers, sendRequest, signUpGroup, startChat } from '../../test/support/chat.js';
import { startDating } from '../../test/support/dating.js';
import { sendReport, signUpModerator } from '../../test/support/moderation.js';
import { DOWNTOWN } from '../../test/support/presence.js';
import { assertInvalid, countStatuses } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

const signUpMembers = (count) => signUpGroup(server, Array(count).fill({}), DOWNTOWN);
const getRequests = async (member, query) => (await member.get(`/requests?${new URLSearchParams(query)}`)).items;
const getRequestIds = async (member, query) => (await getRequests(member, query)).map(({ id }) => id);

/** Advances the clock with no sweep, and republishes the pins of `members`, which expire meanwhile. */
async function advanceClock(durationMs, members) {
  await server.ctx.clock.advance(durationMs / SECOND);
  await Promise.all(members.map((member) => member.put('/presence', DOWNTOWN)));
}

describe('sending', () => {
  test("emits request:update with the sender's face and note", async () => {
    const [alice, bob] = await signUpMembers(2);
    const bobSocket = await bob.connect();
    const { id, createdAt, expiresAt } = await sendRequest(alice, bob, ' Coffee? ');
    const peer = { id: alice.id, handle: alice.handle };
    const expected = {
      id,
      source: 'map',
      status: 'pending',
      incoming: true,
      note: 'Coffee?',
      peer,
      createdAt,
      expiresAt,
    };
    assert.deepEqual(await bobSocket.next('request:update'), expected);
  });

  test('GET /requests filters by direction', async () => {
    const [alice, bob, carol] = await signUpMembers(3);
    const outgoing = await sendRequest(alice, bob);
    const incoming = await sendRequest(carol, alice);
    assert.deepEqual(await getRequestIds(alice), [incoming.id, outgoing.id]);
    assert.deepEqual(await getRequestIds(alice, { direction: 'incoming' }), [incoming.id]);
    assert.deepEqual(await getRequestIds(alice, { direction: 'outgoing' }), [outgoing.id]);
  });

  test('GET /requests pages through requests that share a timestamp', async () => {
    const [alice] = await signUpMembers(1);
    const createdAt = server.ctx.clock.now();
    const fields = { toId: alice.id, source: 'map', status: 'pending', createdAt, expiresAt: after(createdAt, DAY) };
    const senderIds = await insertMembers(server, 55);
    const requests = await server.ctx.models.ChatRequest.bulkCreate(senderIds.map((fromId) => ({ ...fields, fromId })));
    const pages = await getPagedIds(alice, '/requests');
    assert.equal(pages.length, 2);
    assert.deepEqual(pages.flat().sort(), requests.map(({ id }) => id).sort());
  });

  test('a note holds 200 emoji and not 201', async () => {
    const [alice, bob] = await signUpMembers(2);
    await assertInvalid(sendRequest(alice, bob, '😀'.repeat(201)), 'note');
    await sendRequest(alice, bob, '😀'.repeat(200));
    assert.equal((await getRequests(bob))[0].note, '😀'.repeat(200));
  });

  test('concurrent duplicates store one request', async () => {
    const [alice, bob] = await signUpMembers(2);
    assert.deepEqual(await countStatuses([1, 2, 3].map(() => sendRequest(alice, bob))), { 200: 1, 409: 2 });
  });

  test('crossing requests open one conversation with both notes', async () => {
    const [alice, bob] = await signUpMembers(2);
    await Promise.all([sendRequest(alice, bob, 'from Alice'), sendRequest(bob, alice, 'from Bob')]);
    const notes = (await alice.get('/conversations')).items.map(({ myNote, peerNote }) => ({ myNote, peerNote }));
    assert.deepEqual(notes, [{ myNote: 'from Alice', peerNote: 'from Bob' }]);
  });

  test('a pending map request does not conflict with a dating request', async () => {
    const [alice, bob] = await signUpMembers(2);
    const [, bobProfile] = await Promise.all([startDating(alice), startDating(bob)]);
    await sendRequest(alice, bob);
    assert.equal((await alice.post('/requests', { toId: bobProfile.id, source: 'dating' })).status, 'pending');
  });

  test('a request to an existing chat peer returns 409', async () => {
    const [alice, bob] = await signUpMembers(2);
    await startChat(alice, bob);
    await assert.rejects(sendRequest(bob, alice), { status: 409, code: 'already_chatting' });
  });

  test('a request to oneself is invalid', async () => {
    const [alice] = await signUpMembers(1);
    await assertInvalid(sendRequest(alice, alice), 'toId');
  });
});

describe('responding', () => {
  test('accepting sends the conversation id to the sender', async () => {
    const [alice, bob] = await signUpMembers(2);
    const aliceSocket = await alice.connect();
    const conversationId = await startChat(alice, bob);
    const update = await aliceSocket.next('request:update', ({ status }) => status === 'accepted');
    assert.equal(update.conversationId, conversationId);
  });

  test("an action that is not the caller's returns 404", async () => {
    const [alice, bob, carol] = await signUpMembers(3);
    const { id } = await sendRequest(alice, bob);
    const postActions = (member, actions) => actions.map((action) => member.post(`/requests/${id}/${action}`));
    const calls = [
      ...postActions(alice, ['accept', 'decline']),
      ...postActions(bob, ['cancel']),
      ...postActions(carol, ['accept', 'decline', 'cancel']),
    ];
    assert.deepEqual(await countStatuses(calls), { 404: 6 });
  });

  test('exactly one of a concurrent accept and cancel succeeds', async () => {
    const [alice, bob] = await signUpMembers(2);
    const { id } = await sendRequest(alice, bob);
    const calls = [bob.post(`/requests/${id}/accept`), alice.post(`/requests/${id}/cancel`)];
    assert.deepEqual(await countStatuses(calls), { 200: 1, 409: 1 });
  });

  test('a settled request of a hidden member returns the same 404 as after a block', async () => {
    const [alice, bob] = await signUpMembers(2);
    const { id } = await sendRequest(alice, bob);
    await bob.post(`/requests/${id}/decline`);
    await bob.patch('/me', { onMap: false });
    await assert.rejects(alice.post(`/requests/${id}/cancel`), { status: 404, message: /no longer available/ });
  });

  test('a decline stops the sender for 7 days', async () => {
    const [alice, bob] = await signUpMembers(2);
    const { id } = await sendRequest(alice, bob);
    await bob.post(`/requests/${id}/decline`);
    await advanceClock(7 * DAY - HOUR, [alice, bob]);
    await assert.rejects(sendRequest(alice, bob), { status: 409, code: 'recently_declined' });
    await advanceClock(HOUR, [alice, bob]);
    assert.equal((await sendRequest(alice, bob)).status, 'pending');
  });

  test('a moderator can remove a reported request', async () => {
    const [alice, bob] = await signUpMembers(2);
    const { id } = await sendRequest(alice, bob, 'spam');
    const reportId = await sendReport(server, bob, { kind: 'request', targetId: id });
    await (await signUpModerator(server)).post(`/moderation/reports/${reportId}/remove`);
    assert.deepEqual(await getRequests(bob), []);
  });
});

describe('after 7 days', () => {
  test('a request is unlisted and unacceptable before any sweep', async () => {
    const [alice, bob] = await signUpMembers(2);
    const { id } = await sendRequest(alice, bob);
    await advanceClock(7 * DAY, [alice, bob]);
    assert.deepEqual(await getRequests(bob), []);
    await assert.rejects(bob.post(`/requests/${id}/accept`), { status: 409 });
  });

  test('the sender can request again before any sweep', async () => {
    const [alice, bob] = await signUpMembers(2);
    await sendRequest(alice, bob);
    await advanceClock(7 * DAY, [alice, bob]);
    assert.equal((await sendRequest(alice, bob)).status, 'pending');
  });

  test('the sweep emits the expired status', async () => {
    const [alice, bob] = await signUpMembers(2);
    const { id } = await sendRequest(alice, bob);
    const aliceSocket = await alice.connect();
    await server.advance(7 * DAY);
    assert.deepEqual(await aliceSocket.next('request:update'), {
      id,
      source: 'map',
      status: 'expired',
      incoming: false,
    });
  });
});

describe('daily limit', () => {
  function seedQuotaUses(member, count) {
    const quotaUse = { memberId: member.id, quotaName: 'requests', usedAt: server.ctx.clock.now() };
    return server.ctx.models.QuotaUse.bulkCreate(Array(count).fill(quotaUse));
  }

  test('concurrent requests cannot exceed 30', async () => {
    const [alice, ...recipients] = await signUpMembers(5);
    await seedQuotaUses(alice, 29);
    const calls = recipients.map((recipient) => sendRequest(alice, recipient));
    assert.deepEqual(await countStatuses(calls), { 200: 1, 429: 3 });
  });

  test('a cancelled request still counts', async () => {
    const [alice, bob] = await signUpMembers(2);
    await seedQuotaUses(alice, 29);
    const { id } = await sendRequest(alice, bob);
    await alice.post(`/requests/${id}/cancel`);
    await assert.rejects(sendRequest(alice, bob), { status: 429 });
  });

  test('a rejected request does not count', async () => {
    const [alice, bob, carol] = await signUpMembers(3);
    await seedQuotaUses(alice, 28);
    await sendRequest(alice, bob);
    await assert.rejects(sendRequest(alice, bob), { status: 409 });
    assert.equal((await sendRequest(alice, carol)).status, 'pending');
  });

  test('the window is a rolling 24 hours', async () => {
    const [alice, bob] = await signUpMembers(2);
    await seedQuotaUses(alice, 30);
    await advanceClock(23 * HOUR, [alice, bob]);
    await assert.rejects(sendRequest(alice, bob), { status: 429 });
    await advanceClock(HOUR, [alice, bob]);
    assert.equal((await sendRequest(alice, bob)).status, 'pending');
  });
});
