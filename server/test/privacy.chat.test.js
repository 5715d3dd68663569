import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import {
  blockMember,
  createChatFixture,
  sendMessage,
  sendRequest,
  signUpGroup,
  startChat,
} from '../../test/support/chat.js';
import { matchDaters, signUpDaters, startDating } from '../../test/support/dating.js';
import { sendReport, signUpModerator, suspendMember } from '../../test/support/moderation.js';
import { assertAbsent, dumpDatabase, marker } from '../../test/support/privacy.js';
import { countStatuses } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

describe('a message and a request note', () => {
  const body = marker('message');
  const note = marker('note');
  let outsider;
  let outsiderSocket;
  let conversationId;

  before(async () => {
    const [alice, bob, carol] = await signUpGroup(server, [{}, {}, {}]);
    outsider = carol;
    outsiderSocket = await carol.connect();
    conversationId = await startChat(alice, bob, note);
    await sendMessage(await alice.connect(), conversationId, body);
    await sendReport(server, bob, { kind: 'chat', targetId: conversationId });
  });

  test('are absent from a database dump, including after a report', async () => {
    assertAbsent(await dumpDatabase(server), [body, note]);
  });

  test('are absent from the logs', () => {
    assertAbsent(server.logs, [body, note]);
  });

  test("are absent from a third member's responses and socket frames", async () => {
    await Promise.all(
      ['/conversations', '/conversations/ended', '/requests', '/me/export'].map((path) => outsider.get(path)),
    );
    assertAbsent(outsider.seen, [body, note]);
  });

  test("their conversation's routes return 404 to a third member", async () => {
    const path = `/conversations/${conversationId}`;
    const calls = [
      outsider.get(path),
      outsider.get(`${path}/messages`),
      outsider.put(`${path}/reveal`, { bio: true }),
      outsider.post('/reports', { kind: 'chat', targetId: conversationId, reason: 'spam' }),
    ];
    assert.deepEqual(await countStatuses(calls), { 404: 4 });
  });

  test("their conversation's socket events reject a third member", async () => {
    assert.equal((await sendMessage(outsiderSocket, conversationId, 'hi')).error.code, 'not_found');
    for (const event of ['message:delivered', 'message:read']) {
      assert.equal((await outsiderSocket.send(event, { conversationId, seq: 1 })).error.code, 'not_found');
    }
  });
});

describe('blocking the map face of a dating match', () => {
  async function createBlockedMatch() {
    const chat = await createChatFixture(server);
    await Promise.all([startDating(chat.alice), startDating(chat.bob)]);
    const datingConversationId = await matchDaters(chat.alice, chat.bob);
    await blockMember(chat.bob, chat.alice);
    return { ...chat, datingConversationId };
  }

  test('closes the dating chat too', async () => {
    const { aliceSocket, datingConversationId } = await createBlockedMatch();
    assert.equal((await sendMessage(aliceSocket, datingConversationId, 'hi')).error.code, 'not_found');
  });

  test('emits conversation:end for the map chat only', async () => {
    const { aliceSocket, bobSocket, conversationId } = await createBlockedMatch();
    for (const socket of [aliceSocket, bobSocket]) {
      // Frames arrive in order, so this acknowledgement follows every event of the block.
      await sendMessage(socket, conversationId, 'hi');
      assert.deepEqual(socket.unread('conversation:end'), [{ conversationId }]);
    }
  });
});

describe('the peer gets one neutral error', () => {
  const endings = {
    'a block': ({ alice, bob }) => bob.post('/blocks', { targetId: alice.profile.id, source: 'dating' }),
    'an unmatch': ({ bob, conversationId }) => bob.delete(`/dating/matches/${conversationId}`),
    'a suspension': ({ bob }) => suspendMember(server, bob),
    'an account deletion': ({ bob }) => bob.delete('/me'),
  };

  for (const [ending, endChat] of Object.entries(endings)) {
    test(`after ${ending}`, async () => {
      const [alice, bob] = await signUpDaters(server);
      const conversationId = await matchDaters(alice, bob);
      await endChat({ alice, bob, conversationId });
      const { error } = await sendMessage(await alice.connect(), conversationId, 'hi');
      assert.deepEqual(error, { code: 'not_found', message: 'This chat is no longer available' });
    });
  }
});

describe('after the sender blocks the recipient', () => {
  async function getReportedLines(reporter, report) {
    const reportId = await sendReport(server, reporter, report);
    const moderator = await signUpModerator(server);
    return (await moderator.get(`/moderation/reports/${reportId}`)).lines;
  }

  test('the recipient can find and report the chat', async () => {
    const { alice, bob, aliceSocket, conversationId } = await createChatFixture(server);
    await sendMessage(aliceSocket, conversationId, 'abuse');
    await blockMember(alice, bob);
    const [endedChat] = (await bob.get('/conversations/ended')).items;
    const lines = await getReportedLines(bob, { kind: 'chat', targetId: endedChat.id });
    assert.deepEqual(lines, [{ label: 'Reported', text: 'abuse' }]);
  });

  test('the recipient can report the request', async () => {
    const [alice, bob] = await signUpGroup(server, [{}, {}]);
    const request = await sendRequest(alice, bob, 'abuse');
    await blockMember(alice, bob);
    const lines = await getReportedLines(bob, { kind: 'request', targetId: request.id });
    assert.deepEqual(lines, [{ label: 'Note', text: 'abuse' }]);
  });
});
