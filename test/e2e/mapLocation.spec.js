import { moveBy } from '@pinfolk/common/geo';
import { PRESENCE_TTL_MS } from '@pinfolk/common/presence';
import { publishEvent } from '../support/events.js';
import { DOWNTOWN, getNearbyIds, signUpNearby } from '../support/presence.js';
import { savePromotion } from '../support/promotions.js';
import { expect, test } from './support/fixtures.js';
import { getPin } from './support/map.js';
import { pickPlace } from './support/places.js';

const EVANSTON = { lat: 42.04114, lng: -87.69006 };

test('with location denied the map centres on a searched place and publishes nothing', async ({
  server,
  openPhone,
}) => {
  const member = await signUpNearby(server);
  const local = await signUpNearby(server, {}, EVANSTON);
  const event = await publishEvent(local, moveBy(EVANSTON, 0.5, 0));
  const promotion = await savePromotion(local, moveBy(EVANSTON, -0.5, 0));
  const phone = await openPhone(member, { permission: 'denied' });
  await expect(phone.heading('Location is off')).toBeVisible();

  await phone.button('Choose a place').click();
  await pickPlace(phone, 'Evanston');
  await expect(getPin(phone, event.title)).toBeInViewport();
  await expect(getPin(phone, promotion.name)).toBeInViewport();
  await expect(getPin(phone, local.handle)).toBeHidden();
  await expect.poll(() => getNearbyIds(local, { radiusKm: 25 })).toEqual([]);
  await phone.inspect('map-location-denied');
});

test('an offline start shows the cached pins, and people expire after 15 minutes', async ({ server, openPhone }) => {
  const person = await signUpNearby(server, {}, moveBy(DOWNTOWN, -0.5, 0));
  const event = await publishEvent(person, moveBy(DOWNTOWN, 0.5, 0));
  // A fake clock cannot be uninstalled, so this phone has a context of its own.
  const phone = await openPhone(await server.signUp({ onMap: true }), { context: {} });
  const readStorage = () => phone.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(person.handle);
  await expect.poll(readStorage).toContain(event.title);

  phone.signal.drop();
  await phone.changeConditions({ hasFix: false });
  await phone.reload();
  await expect(phone.text(/You are offline/)).toBeVisible();
  await expect(getPin(phone, person.handle)).toBeVisible();
  await phone.inspect('map-offline');

  await phone.clock.setSystemTime(Date.now() + PRESENCE_TTL_MS);
  await phone.reload();
  await expect(getPin(phone, event.title)).toBeVisible();
  await expect(getPin(phone, person.handle)).toBeHidden();
  await expect.poll(readStorage).not.toContain(person.handle);
});
