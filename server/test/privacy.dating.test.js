import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { sendMessage } from '../../test/support/chat.js';
import { matchDaters, sendLike, signUpDaters, startDating } from '../../test/support/dating.js';
import { uploadImage } from '../../test/support/images.js';
import { createCode, scanCode } from '../../test/support/introductions.js';
import { signUpNearby } from '../../test/support/presence.js';
import { assertAbsent, marker } from '../../test/support/privacy.js';
import { listPromotions, savePromotion } from '../../test/support/promotions.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Returns every response and socket frame that `client` received, with each list split into its items. */
const getReceivedRecords = (client) =>
  client.seen.filter(Boolean).flatMap((text) => JSON.parse(text).items?.map((item) => JSON.stringify(item)) ?? text);

/** Returns the records that contain one of `values`, and all records that are transitively linked to them by a UUID. */
function findLinkedRecords(records, values) {
  const linkingValues = new Set(values);
  const linked = new Set();
  // Iterating a Set also visits the values that are added during the loop.
  for (const value of linkingValues) {
    for (const record of records.filter((text) => text.includes(value))) {
      linked.add(record);
      record.match(UUID_PATTERN).forEach((uuid) => linkingValues.add(uuid));
    }
  }
  return [...linked];
}

describe('a viewer who chats with the map face and the dating face of one promoter', () => {
  const identifiers = {};
  let privateValues;
  let viewer;

  async function createFaces(subject) {
    const mapFace = await subject.patch('/me', {
      displayName: marker('map'),
      photoId: (await uploadImage(subject)).id,
      visibility: { displayName: true, photo: true },
    });
    const dating = await startDating(subject, { name: marker('dating'), placeName: marker('place'), lat: 41.93 });
    const promotion = await savePromotion(subject, { name: marker('shop'), imageId: (await uploadImage(subject)).id });

    identifiers.map = [mapFace.id, mapFace.handle, mapFace.displayName, mapFace.photoUrl];
    identifiers.dating = [dating.id, dating.name, ...dating.photos];
    identifiers.promotion = [promotion.id, promotion.name, promotion.imageUrl];
    privateValues = [subject.email, dating.birthDate, dating.placeName, String(dating.lat), ...dating.photoIds];
    return { map: mapFace.id, dating: dating.id };
  }

  async function chatWithFace(subject, { source, toId }) {
    const [viewerSocket, subjectSocket] = await Promise.all([viewer.connect(), subject.connect()]);
    const request = await viewer.post('/requests', { toId, source, note: 'Hello' });
    await viewer.get('/requests');
    const { conversationId } = await subject.post(`/requests/${request.id}/accept`);
    await sendMessage(subjectSocket, conversationId, 'Hello to you');
    await viewerSocket.next('message:new');
    await viewer.get(`/conversations/${conversationId}`);
    await viewer.get(`/conversations/${conversationId}/messages`);
    return viewerSocket;
  }

  before(async () => {
    const subject = await signUpNearby(server);
    const faceIds = await createFaces(subject);
    viewer = await signUpNearby(server);
    await startDating(viewer, { birthDate: '1990-01-01' });

    await viewer.get('/nearby/people?radiusKm=1');
    await viewer.get(`/people/${faceIds.map}`);
    await viewer.get('/dating/deck');
    await listPromotions(viewer);
    await chatWithFace(subject, { source: 'map', toId: faceIds.map });
    const socket = await chatWithFace(subject, { source: 'dating', toId: faceIds.dating });
    await matchDaters(viewer, subject);
    await socket.next('match:new');
    await viewer.get('/conversations');
    await viewer.post('/blocks', { targetId: faceIds.dating, source: 'dating' });
    await viewer.post('/blocks', { targetId: faceIds.map, source: 'map' });
    await viewer.get('/blocks');
  });

  for (const face of ['map', 'dating', 'promotion']) {
    test(`receives nothing that links the ${face} face to another face`, () => {
      const { [face]: ownValues, ...otherFaces } = identifiers;
      const records = getReceivedRecords(viewer);
      for (const value of ownValues) assert.ok(records.join().includes(value), `The flow never returned ${value}`);
      assertAbsent(findLinkedRecords(records, ownValues), Object.values(otherFaces).flat());
    });
  }

  test('receives no private field of the dating profile', () => {
    assertAbsent(viewer.seen, privateValues);
  });

  test('leaves no dating value in the logs', () => {
    assertAbsent(server.logs, [...privateValues, ...identifiers.dating]);
  });
});

test("one face's id is not accepted in place of the other's", async () => {
  const [viewer, subject] = await Promise.all([signUpNearby(server), signUpNearby(server)]);
  const [, dating] = await Promise.all([startDating(viewer), startDating(subject)]);

  await assert.rejects(viewer.get(`/people/${dating.id}`), { status: 404 });
  await assert.rejects(viewer.post('/requests', { toId: dating.id, source: 'map' }), { status: 404 });
  await assert.rejects(viewer.post('/requests', { toId: subject.id, source: 'dating' }), { status: 404 });
  await assert.rejects(viewer.post('/dating/swipes', { toId: subject.id, liked: true }), { status: 404 });
});

test('the export lists likes sent, and no like received', async () => {
  const [member, liked, admirer] = await signUpDaters(server, [{}, {}, {}]);
  await sendLike(member, liked);
  await sendLike(admirer, member);

  const exported = await member.get('/me/export');
  assert.deepEqual(
    exported.swipes.map(({ toId }) => toId),
    [liked.profile.id],
  );
  assertAbsent([JSON.stringify(exported)], [admirer.profile.id]);
});

test("the export does not identify a match's map face", async () => {
  const [member, peer] = await signUpDaters(server);
  await member.post('/requests', { toId: peer.profile.id, source: 'dating' });
  await sendMessage(await peer.connect(), await matchDaters(member, peer), 'Hello');
  assertAbsent([JSON.stringify(await member.get('/me/export'))], [peer.id, peer.handle]);
});

describe('Connect by QR', () => {
  test('a scan reveals no hidden field and no other face', async () => {
    const hidden = { displayName: marker('name'), bio: marker('bio'), linkName: marker('link') };
    const links = [{ platform: 'instagram', url: hidden.linkName, visible: true }];
    const owner = await server.signUp({ displayName: hidden.displayName, bio: hidden.bio, links });
    const dating = await startDating(owner, { name: marker('dating') });
    const scanner = await server.signUp();

    await scanCode(scanner, await createCode(owner));
    await scanner.get(`/people/${owner.id}`);
    await scanner.post('/requests', { toId: owner.id, source: 'map' });
    assertAbsent(scanner.seen, [...Object.values(hidden), owner.email, dating.id, dating.name]);
  });

  test('a scan reveals no position, even of an owner who is on the map', async () => {
    const [owner, scanner] = await Promise.all([signUpNearby(server), server.signUp()]);
    const expected = { id: owner.id, handle: owner.handle };
    assert.deepEqual(await scanCode(scanner, await createCode(owner)), expected);
    assert.deepEqual(await scanner.get(`/people/${owner.id}`), expected);
  });

  test("a code does not contain its owner's id or handle", async () => {
    const owner = await server.signUp();
    const code = await createCode(owner);
    const decoded = Buffer.from(code.split('/').at(-1), 'base64url').toString('latin1');
    assertAbsent([code, decoded], [owner.id, owner.handle]);
  });

  test('a scanned code is not logged', async () => {
    const [owner, scanner] = await Promise.all([server.signUp(), server.signUp()]);
    const code = await createCode(owner);
    await scanCode(scanner, code);
    assertAbsent(server.logs, [code.split('/').at(-1)]);
  });
});
