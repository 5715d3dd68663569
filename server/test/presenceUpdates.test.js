import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PRESENCE_TTL_MS } from '@pinfolk/common/presence';
import { getNearbyIds, signUpNeighbours } from '../../test/support/presence.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

/** Connects a socket for `member` and searches once, as an open map does. */
async function openMap(t, member) {
  const socket = await member.connect();
  t.after(socket.close);
  await getNearbyIds(member);
  return socket;
}

const REMOVAL_CAUSES = {
  hiding: (member) => member.patch('/me', { onMap: false }),
  'DELETE /presence': (member) => member.delete('/presence'),
  'signing out': ({ refreshToken }) => server.guest.post('/auth/sign-out', { refreshToken }),
  'the expiry sweep': () => server.advance(PRESENCE_TTL_MS),
};

for (const [cause, removePresence] of Object.entries(REMOVAL_CAUSES)) {
  test(`${cause} deletes the presence row`, async () => {
    const { person } = await signUpNeighbours(server);
    await removePresence(person);
    assert.equal(await server.ctx.models.Presence.findByPk(person.id), null);
  });

  test(`${cause} removes the person from an open map`, async (t) => {
    const { viewer, person } = await signUpNeighbours(server);
    const socket = await openMap(t, viewer);
    await removePresence(person);
    assert.deepEqual(await socket.next('presence:update'), { gone: [person.id], changed: [] });
  });
}

test("a block removes each member from the other's open map", async (t) => {
  const { viewer, person } = await signUpNeighbours(server);
  const viewerSocket = await openMap(t, viewer);
  const personSocket = await openMap(t, person);
  await viewer.post('/blocks', { targetId: person.id, source: 'map' });
  assert.deepEqual(await viewerSocket.next('presence:update'), { gone: [person.id], changed: [] });
  assert.deepEqual(await personSocket.next('presence:update'), { gone: [viewer.id], changed: [] });
});

test('hiding a field sends the reduced card to an open map', async (t) => {
  const { viewer, person } = await signUpNeighbours(server, { displayName: 'Ada', visibility: { displayName: true } });
  const socket = await openMap(t, viewer);
  await person.patch('/me', { visibility: { displayName: false } });
  const { changed } = await socket.next('presence:update');
  assert.deepEqual(Object.keys(changed[0]), ['id', 'handle', 'lat', 'lng', 'distanceBand']);
});

test('editing a hidden field sends no update', async (t) => {
  const { viewer, person } = await signUpNeighbours(server);
  const socket = await openMap(t, viewer);
  await person.patch('/me', { bio: 'A hidden bio' });
  await person.delete('/presence');
  assert.deepEqual(await socket.next('presence:update'), { gone: [person.id], changed: [] });
});

test('a member who was never shown a person receives no update about them', async (t) => {
  const { viewer, person, here } = await signUpNeighbours(server);
  const socket = await viewer.connect();
  t.after(socket.close);
  await person.delete('/presence');
  // The acknowledgement arrives after any frame that the deletion caused.
  await socket.send('presence:update', here);
  assert.deepEqual(socket.unread('presence:update'), []);
});
