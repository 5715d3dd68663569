import { moveBy } from '@pinfolk/common/geo';
import { publishEvent } from '../support/events.js';
import { DOWNTOWN, signUpNearby } from '../support/presence.js';
import { savePromotion } from '../support/promotions.js';
import { expect, test } from './support/fixtures.js';
import { getPin } from './support/map.js';

test('the map and the list show the same three layers, nearest first', async ({ server, openPhone }) => {
  const profile = { displayName: 'Ada', visibility: { displayName: true } };
  const ada = await signUpNearby(server, profile, moveBy(DOWNTOWN, -3, 0));
  await publishEvent(ada, { title: 'Jazz Night', ...moveBy(DOWNTOWN, 0, -4) });
  await savePromotion(ada, { name: 'Crumb Bakery', ...moveBy(DOWNTOWN, 0, 2) });
  const phone = await openPhone(await server.signUp({ onMap: true }));

  await expect(phone.text('Nothing within 1 km')).toBeVisible();
  await phone.button('Try 5 km').click();
  for (const name of ['Ada', 'Jazz Night', 'Crumb Bakery']) await expect(getPin(phone, name)).toBeInViewport();
  await phone.inspect('map');

  await phone.button('Show as a list').click();
  const rows = phone.getByRole('button', { name: /Ada|Jazz Night|Crumb Bakery/ });
  await expect(rows).toHaveText([/Crumb Bakery/, /Ada/, /Jazz Night/]);
  await phone.inspect('map-list');
});

test('a cluster zooms in until it splits, and a shared cell opens a picker', async ({ server, openPhone }) => {
  const lectureHall = moveBy(DOWNTOWN, 0.4, 0);
  const positions = [...Array(5).fill(lectureHall), moveBy(lectureHall, 0.2, 0)];
  const [student] = await Promise.all(positions.map((position) => signUpNearby(server, {}, position)));
  const phone = await openPhone(await server.signUp({ onMap: true }));

  await getPin(phone, '6 people').click();
  await getPin(phone, '5 people').click();
  const picker = phone.getByRole('dialog', { name: 'In this spot' });
  await expect(picker.getByRole('button')).toHaveCount(5);
  await phone.inspect('map-cluster');
  await picker.getByRole('button', { name: student.handle }).click();
  await expect(phone.getByRole('dialog', { name: student.handle })).toBeVisible();
});

test('a person who hides leaves an open map, and their sheet closes', async ({ server, openPhone }) => {
  const person = await signUpNearby(server);
  const phone = await openPhone(await server.signUp({ onMap: true }));
  await getPin(phone, person.handle).click();
  await expect(phone.button('Send chat request')).toBeVisible();

  await person.patch('/me', { onMap: false });
  await expect(phone.getByRole('dialog')).toBeHidden();
  await expect(getPin(phone, person.handle)).toBeHidden();
});
