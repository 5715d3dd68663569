import { signUpNearby } from '../../support/presence.js';
import { readCode } from '../../support/server.js';
import { expect, test } from '../support/fixtures.js';
import { getPin } from '../support/map.js';

test('acceptance check 1: a new member shows only a generated handle, also to a member nearby', async ({
  server,
  openPhone,
}) => {
  const newPhone = await openPhone(undefined, { permission: 'undetermined' });
  await newPhone.field('Email address').fill('sam@example.com');
  await newPhone.button('Send code').click();
  await expect(newPhone.heading('Check your email')).toBeVisible();
  await newPhone.field('6-digit code').fill(await readCode(server.url, 'sam@example.com'));

  // `\W` matches the icon font's glyphs.
  const preview = newPhone.getByRole('group', { name: 'Preview' });
  await expect(preview).toHaveText(/^\W*Guest-\d{4,}$/);
  const handle = await preview.getByText(/^Guest-/).textContent();

  const neighbour = await signUpNearby(server);
  await newPhone.button('Save').click();
  await expect(newPhone.heading('See what is near you')).toBeVisible();
  await newPhone.inspect('map-permission');
  await newPhone.button('Use my location').click();
  await newPhone.button('Go visible').click();
  await newPhone.button('Until I switch it off').click();
  await expect(getPin(newPhone, neighbour.handle)).toBeVisible();

  const neighbourPhone = await openPhone(neighbour);
  await getPin(neighbourPhone, handle).click();
  const sheet = neighbourPhone.getByRole('dialog');
  await expect(sheet).toContainText(handle);
  await expect(sheet).not.toContainText('sam@');
  await expect(sheet.getByRole('link')).toHaveCount(0);
  const { items } = await neighbour.get('/nearby/people');
  expect(Object.keys(items[0])).toEqual(['id', 'handle', 'lat', 'lng', 'distanceBand']);
});
