import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '@pinfolk/common/time';
import { uploadImage } from '../../test/support/images.js';
import { assertInvalid } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

const statusOf = async (url) => (await fetch(url)).status;

test('a change leaves alone whatever it does not name', async () => {
  const links = [{ platform: 'instagram', url: '@ada', visible: true }];
  const member = await server.signUp({ displayName: ' Ada ', visibility: { bio: true }, onMap: true, links });
  const me = await member.patch('/me', { visibility: { displayName: true }, moderator: true, handle: 'Admin' });

  assert.deepEqual(me.visibility, { displayName: true, photo: false, bio: true, hereFor: false });
  assert.deepEqual([me.displayName, me.onMap, me.moderator, me.handle], ['Ada', true, false, member.handle]);
  assert.deepEqual(me.links, [{ platform: 'instagram', url: 'https://www.instagram.com/ada', visible: true }]);
});

test('a change with one bad field names it and stores nothing', async () => {
  const member = await server.signUp();
  const link = { platform: 'website', url: 'example.com' };
  const theirPhoto = await uploadImage(await server.signUp());
  const edit = (change) => member.patch('/me', { displayName: 'Ada', ...change });

  await assertInvalid(edit({ links: Array(7).fill(link) }), 'links');
  await assertInvalid(edit({ links: [link, { platform: 'website', url: 'javascript:alert(1)' }] }), 'links.1.url');
  await assertInvalid(edit({ bio: 'a\0b' }), 'bio');
  await assertInvalid(edit({ onMap: 'yes' }), 'onMap');
  await assertInvalid(edit({ photoId: theirPhoto.id }), 'photoId');
  assert.equal((await member.get('/me')).displayName, null);
});

test("a photo's address dies when it is hidden, replaced or removed", async () => {
  const member = await server.signUp();
  const shown = await member.patch('/me', { photoId: (await uploadImage(member)).id, visibility: { photo: true } });
  const hidden = await member.patch('/me', { visibility: { photo: false } });
  assert.deepEqual([await statusOf(shown.photoUrl), await statusOf(hidden.photoUrl)], [404, 200]);

  const replaced = await member.patch('/me', { photoId: (await uploadImage(member)).id });
  assert.deepEqual([await statusOf(hidden.photoUrl), await statusOf(replaced.photoUrl)], [404, 200]);

  await member.patch('/me', { photoId: null });
  assert.equal(await statusOf(replaced.photoUrl), 404);
});

test('timed switches go off on time, and other edits do not extend them', async () => {
  const member = await server.signUp({ onMap: true, onMapHours: 8, broadcastLinks: true, broadcastHours: 1 });
  const switches = async () => {
    const { onMap, broadcastLinks } = await member.get('/me');
    return [onMap, broadcastLinks];
  };

  await server.advance(HOUR);
  assert.deepEqual(await switches(), [true, false]);
  await member.patch('/me', { bio: 'Hello', onMap: true });
  await server.ctx.clock.advance(7 * 3600);
  assert.deepEqual(await switches(), [false, false]);
});
