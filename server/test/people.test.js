import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { blockMember, createChatFixture, sendRequest, signUpGroup, startChat } from '../../test/support/chat.js';
import { matchDaters, signUpDaters } from '../../test/support/dating.js';
import { uploadImage } from '../../test/support/images.js';
import { getNearbyPeople } from '../../test/support/presence.js';
import { assertAbsent, marker } from '../../test/support/privacy.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

const getPerson = (viewer, person) => viewer.get(`/people/${person.id}`);

describe('GET /people/:id', () => {
  test('returns the same card as the map', async () => {
    const [alice, bob] = await signUpGroup(server, [{ bio: 'Hi', displayName: 'Al', visibility: { bio: true } }, {}]);
    assert.deepEqual([await getPerson(bob, alice)], await getNearbyPeople(bob));
  });

  test('returns one 404 for a hidden, blocking, deleted or unknown member, as does a request', async () => {
    const [viewer, hidden, blocker, deleted] = await signUpGroup(server, [{}, {}, {}, {}]);
    await Promise.all([hidden.patch('/me', { onMap: false }), blockMember(blocker, viewer), deleted.delete('/me')]);
    const expected = { status: 404, code: 'not_found', message: 'This person is no longer available' };
    for (const person of [hidden, blocker, deleted, { id: randomUUID() }]) {
      await assert.rejects(getPerson(viewer, person), expected);
      await assert.rejects(sendRequest(viewer, person), expected);
    }
  });

  test('a chat is a ground, and discloses no position of a hidden member', async () => {
    const { alice, bob } = await createChatFixture(server);
    await alice.patch('/me', { onMap: false });
    assert.deepEqual(await getPerson(bob, alice), { id: alice.id, handle: alice.handle });
  });

  test('a request is a ground only while it is pending', async () => {
    const [alice, bob] = await signUpGroup(server, [{}, {}]);
    const request = await sendRequest(bob, alice);
    await alice.patch('/me', { onMap: false });
    assert.equal((await getPerson(bob, alice)).id, alice.id);
    await alice.post(`/requests/${request.id}/decline`);
    await assert.rejects(getPerson(bob, alice), { status: 404 });
  });

  test('a dating chat is not a ground for the map face', async () => {
    const [alice, bob] = await signUpDaters(server);
    await matchDaters(alice, bob);
    await assert.rejects(getPerson(bob, alice), { status: 404 });
  });
});

describe('PUT /conversations/:id/reveal', () => {
  const ALL_FIELDS = { displayName: true, photo: true, bio: true, links: true };
  const hiddenProfile = {
    displayName: marker('name'),
    bio: marker('bio'),
    links: [{ platform: 'website', url: `https://example.com/${marker('link')}`, visible: false }],
  };
  const getHttpStatus = async (url) => (await fetch(url, { method: 'HEAD' })).status;

  /** Returns a chat fixture in which every field of `alice` is set and hidden. */
  async function createRevealFixture() {
    const chat = await createChatFixture(server, hiddenProfile);
    await chat.alice.patch('/me', { photoId: (await uploadImage(chat.alice)).id });
    const path = `/conversations/${chat.conversationId}`;
    return {
      ...chat,
      revealToBob: (flags) => chat.alice.put(`${path}/reveal`, flags),
      getBobsView: async () => (await chat.bob.get(path)).peer,
    };
  }

  test('shows only the chosen fields', async () => {
    const { alice, revealToBob, getBobsView } = await createRevealFixture();
    await revealToBob({ displayName: true, links: true });
    const links = [{ platform: 'website', url: hiddenProfile.links[0].url }];
    const expected = { id: alice.id, handle: alice.handle, displayName: hiddenProfile.displayName, links };
    assert.deepEqual(await getBobsView(), expected);
  });

  test('revoking hides the fields again', async () => {
    const { alice, revealToBob, getBobsView } = await createRevealFixture();
    await revealToBob(ALL_FIELDS);
    await revealToBob({});
    assert.deepEqual(await getBobsView(), { id: alice.id, handle: alice.handle });
  });

  test('a third member receives nothing, even in their own chat with the revealer', async () => {
    const { alice, carol, revealToBob } = await createRevealFixture();
    await startChat(carol, alice);
    await carol.connect();
    const { photoUrl } = await revealToBob(ALL_FIELDS);
    await Promise.all([getNearbyPeople(carol), getPerson(carol, alice), carol.get('/conversations')]);
    assertAbsent(carol.seen, [hiddenProfile.displayName, hiddenProfile.bio, hiddenProfile.links[0].url, photoUrl]);
  });

  test('a revoked photo stops loading', async () => {
    const { revealToBob } = await createRevealFixture();
    const { photoUrl } = await revealToBob({ photo: true });
    assert.equal(await getHttpStatus(photoUrl), 200);
    await revealToBob({});
    assert.equal(await getHttpStatus(photoUrl), 404);
  });

  test('revoking a photo gives another permitted peer the new URL', async () => {
    const { alice, carol, revealToBob } = await createRevealFixture();
    const conversationId = await startChat(carol, alice);
    await alice.put(`/conversations/${conversationId}/reveal`, { photo: true });
    await revealToBob({ photo: true });
    const carolSocket = await carol.connect();
    await revealToBob({});
    assert.deepEqual(await carolSocket.next('conversation:update'), { conversationId });
    assert.equal(await getHttpStatus((await getPerson(carol, alice)).photoUrl), 200);
  });

  test('a block by the peer revokes the photo', async () => {
    const { alice, bob, revealToBob } = await createRevealFixture();
    const { photoUrl } = await revealToBob({ photo: true });
    await blockMember(bob, alice);
    assert.equal(await getHttpStatus(photoUrl), 404);
  });

  test('returns 409 in a dating chat', async () => {
    const [alice, bob] = await signUpDaters(server);
    const conversationId = await matchDaters(alice, bob);
    await assert.rejects(alice.put(`/conversations/${conversationId}/reveal`, ALL_FIELDS), { status: 409 });
  });
});
