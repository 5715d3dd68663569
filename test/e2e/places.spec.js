import { distanceKm } from '@pinfolk/common/geo';
import { savePromotion } from '../support/promotions.js';
import { expect, test } from './support/fixtures.js';

const LISBON = { lat: 38.72, lng: -9.14 };

async function openPicker(phone) {
  await phone.openTab('Me');
  await phone.button(/^Promotion Put your business/).click();
  await phone.button(/^Place:/).click();
}

test('a pin dropped with location denied is offered again', async ({ server, openPhone }) => {
  const member = await server.signUp();
  const phone = await openPhone(member, { permission: 'denied' });
  await openPicker(phone);
  await expect(phone.heading('Anywhere in the world')).toBeVisible();
  await phone.getByRole('searchbox').fill('Zia’s Rooftop');
  await expect(phone.heading('No places found')).toBeVisible();
  await phone.inspect('place-picker-no-results');

  await phone.button('Drop a pin').click();
  await phone.getByRole('searchbox', { name: 'Start with the nearest town' }).fill('lisboa');
  await phone.button('Lisbon Portugal').click();
  await expect(phone.field('Name of this place')).toHaveValue('Zia’s Rooftop');
  await phone.inspect('drop-pin');
  await phone.button('Use this place').click();

  await phone.button('Place: Zia’s Rooftop').click();
  await expect(phone.getByRole('group', { name: 'Your pins' })).toContainText('Zia’s Rooftop');
  const { items } = await member.get('/places');
  expect(distanceKm(items[0], LISBON)).toBeLessThan(2);
});

test('a saved pin is removed after confirming', async ({ server, openPhone }) => {
  const member = await server.signUp();
  await member.post('/places', { name: 'Back garden', lat: 41.9, lng: -87.65 });
  const phone = await openPhone(member);
  await openPicker(phone);
  await expect(phone.heading('Your pins')).toBeVisible();
  await phone.inspect('place-picker-suggestions');

  await phone.button('Remove Back garden').click();
  await phone.button('Remove').click();
  await expect(phone.getByText('Back garden', { exact: true })).toHaveCount(0);
  expect((await member.get('/places')).items).toEqual([]);
});

test('the picker reopens after it is dismissed', async ({ server, openPhone }) => {
  const owner = await server.signUp();
  await savePromotion(owner, { placeName: 'Foundry Market' });
  const phone = await openPhone(owner);
  await openPicker(phone);
  await expect(phone.heading('Where is it?')).toBeVisible();

  await phone.button('Back').click();
  await phone.button('Place: Foundry Market').click();
  await expect(phone.heading('Where is it?')).toBeVisible();
});

test('a search typed offline runs when the connection returns', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.signUp());
  await openPicker(phone);
  await expect(phone.heading('Towns nearby')).toBeVisible();

  phone.signal.drop();
  await phone.getByRole('searchbox').fill('springfeild');
  await expect(phone.heading(/^(No connection|That did not load)$/)).toBeVisible();
  await phone.inspect('place-picker-offline');

  phone.signal.restore();
  await expect(phone.button('Springfield Illinois, United States')).toBeVisible();
  await phone.inspect('place-picker-results');
});
