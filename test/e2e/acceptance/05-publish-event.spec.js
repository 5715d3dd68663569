import { moveBy } from '@pinfolk/common/geo';
import { expect, test } from '../support/fixtures.js';
import { getPin } from '../support/map.js';
import { DOWNTOWN } from '../../support/presence.js';
import { pickPlace } from '../support/places.js';

test('acceptance check 5: a published event appears on the map within the chosen radius', async ({
  server,
  openPhone,
}) => {
  const organiser = await server.signUp();
  await organiser.post('/places', { name: 'Old Freight Yard', ...moveBy(DOWNTOWN, 0, -2) });
  const phone = await openPhone(organiser);
  await phone.openTab('Events');
  await phone.button('New event').click();

  await phone.field('Title').fill('Supper for Two');
  await phone.getByRole('button', { name: 'Venue: ' }).click();
  await pickPlace(phone, 'Old Freight Yard');
  await phone.field('Capacity').fill('2');
  await phone.button('Add a ticket type').click();
  await phone.field('Name').fill('Seat');
  await phone.field('Price (USD)').fill('10.00');
  await phone.field('Quantity').fill('2');
  await phone.inspect('editor-tickets');
  await phone.button('Publish').click();

  await expect(phone.heading('Supper for Two')).toBeVisible();
  await expect(phone.text('2 left')).toBeVisible();
  await expect(phone.text('$10.00')).toBeVisible();
  await phone.inspect('event-organiser');

  const neighbourPhone = await openPhone(await server.signUp());
  await neighbourPhone.getByRole('tab', { name: '5 km', exact: true }).click();
  await expect(getPin(neighbourPhone, 'Supper for Two')).toBeVisible();
  await neighbourPhone.getByRole('tab', { name: '1 km', exact: true }).click();
  await expect(getPin(neighbourPhone, 'Supper for Two')).toBeHidden();
});
