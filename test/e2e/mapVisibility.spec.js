import { moveBy } from '@pinfolk/common/geo';
import { getPresenceCell } from '@pinfolk/common/presence';
import { HOUR } from '@pinfolk/common/time';
import { DOWNTOWN, getNearbyIds, getNearbyPeople, signUpNearby } from '../support/presence.js';
import { expect, test } from './support/fixtures.js';
import { getPin, recordSentPositions } from './support/map.js';

// Presence, events and promotions.
const REQUESTS_PER_MOVE = 3;

test('a member goes visible for 1 hour, and the server ends it while their phone is off', async ({
  server,
  openPhone,
}) => {
  const viewer = await signUpNearby(server);
  const member = await server.signUp();
  const phone = await openPhone(member);
  await expect(phone.button('Hidden')).toBeVisible();
  await phone.inspect('map-hidden');

  await phone.button('Go visible').click();
  await phone.button('For 1 hour').click();
  await expect(phone.button(/^Visible · (59|60) min$/)).toBeVisible();
  await expect.poll(() => getNearbyIds(viewer)).toEqual([member.id]);

  await phone.close();
  await server.advance(HOUR);
  await Promise.all([viewer, member].map((client) => client.put('/presence', DOWNTOWN)));
  expect(await getNearbyIds(viewer)).toEqual([]);
});

test('in a quiet place the phone publishes no presence and sends only the 1 km cell', async ({ server, openPhone }) => {
  const viewer = await signUpNearby(server);
  const member = await server.signUp({ onMap: true });
  const getVisibleIds = () => getNearbyIds(viewer, { radiusKm: 5 });
  const phone = await openPhone(member);
  await expect(getPin(phone, viewer.handle)).toBeVisible();

  await phone.openTab('Me');
  await phone.button(/^Quiet places/).click();
  await phone.button('Add a quiet place').click();
  await expect(phone.field('Name')).toHaveValue('Home');
  await phone.inspect('quiet-place-add');
  const sentPositions = recordSentPositions(phone);
  await phone.button('Save quiet place').click();
  await expect(phone.text('You are here now')).toBeVisible();
  await phone.inspect('quiet-places');
  await expect.poll(getVisibleIds).toEqual([]);

  await phone.button('Back').click();
  await phone.openTab('Map');
  await expect(phone.text(/^Quiet place: Home/)).toBeVisible();
  await expect.poll(() => sentPositions).not.toEqual([]);
  for (const position of sentPositions) expect(position).toEqual(getPresenceCell(DOWNTOWN, true));

  await phone.changeConditions({ position: moveBy(DOWNTOWN, -2, 0) });
  await expect.poll(getVisibleIds).toEqual([member.id]);
});

test('under rough position only the 1 km cell leaves the phone', async ({ server, openPhone }) => {
  const viewer = await signUpNearby(server);
  const phone = await openPhone(await server.signUp({ onMap: true }));
  await expect(getPin(phone, viewer.handle)).toBeVisible();
  await phone.button('Visible').click();
  await phone.toggle('Rough position').click();
  const firstCell = getPresenceCell(DOWNTOWN, true);
  await expect.poll(() => getNearbyPeople(viewer)).toMatchObject([firstCell]);

  const nextPosition = moveBy(DOWNTOWN, -2, 1);
  const nextCell = getPresenceCell(nextPosition, true);
  const sentPositions = recordSentPositions(phone);
  await phone.changeConditions({ position: nextPosition });
  const countNextCellRequests = () => sentPositions.filter(({ lat }) => lat === nextCell.lat).length;
  await expect.poll(countNextCellRequests).toBeGreaterThanOrEqual(REQUESTS_PER_MOVE);
  for (const position of sentPositions) expect([firstCell, nextCell]).toContainEqual(position);
});

test('the "here for" filter shows only people who display that value', async ({ server, openPhone }) => {
  const signUpAt = (eastKm, hereFor, isShown) =>
    signUpNearby(server, { hereFor, visibility: { hereFor: isShown } }, moveBy(DOWNTOWN, eastKm, 0));
  const [matching, different, hidden] = await Promise.all([
    signUpAt(-0.6, 'business', true),
    signUpAt(0, 'friends', true),
    signUpAt(0.6, 'business', false),
  ]);
  const phone = await openPhone(await server.signUp({ onMap: true }));
  await expect(getPin(phone, hidden.handle)).toBeVisible();

  await phone.button('Filter people').click();
  await phone.button('Business').click();
  await expect(getPin(phone, matching.handle)).toBeVisible();
  await expect(getPin(phone, different.handle)).toBeHidden();
  await expect(getPin(phone, hidden.handle)).toBeHidden();
});
