import { ROUGH_CELL_KM, snapToCell } from '@pinfolk/common/geo';
import { getBirthDate } from '../support/dating.js';
import { pickDate } from './support/dates.js';
import { signUpDemoDater, startDrag } from './support/dating.js';
import { expect, test } from './support/fixtures.js';
import { DOWNTOWN } from '../support/presence.js';
import { pickPhoto } from './support/photos.js';
import { pickPlace } from './support/places.js';

const getChip = (phone, name) => phone.getByRole('checkbox', { name, exact: true });

async function openDatingSettings(phone) {
  await phone.openTab('Dating');
  await phone.button('Dating settings').click();
}

test('setup keeps its input through a bad photo and a bad age range, and opens the deck', async ({
  server,
  openPhone,
}) => {
  const [member] = await Promise.all([server.signUp(), signUpDemoDater(server, 'Wren')]);
  const phone = await openPhone(member);
  await phone.openTab('Dating');
  await expect(phone.text('Free for life')).toBeVisible();
  await phone.inspect('dating-welcome');
  await phone.button('Set up dating').click();

  await phone.field('First name or nickname').fill('Ada');
  await pickDate(phone, 'Date of birth', getBirthDate(29));
  await phone.getByRole('radio', { name: 'Woman' }).click();
  await phone.button('Continue').click();

  await pickPhoto(phone.button('Add photo'));
  await expect(phone.button('Photo 1')).toBeVisible();
  await pickPhoto(phone.button('Add photo'), Buffer.from('not an image'));
  await expect(phone.getByRole('alert')).toHaveText(/That photo cannot be read/);
  await phone.inspect('dating-setup-photos');
  await phone.button('Continue').click();

  await getChip(phone, 'Where I am now').click();
  await getChip(phone, 'Women').click();
  await phone.field('Youngest age').fill('25');
  await phone.field('Oldest age').fill('24');
  await phone.button('Start dating').click();
  await expect(phone.getByRole('alert')).toHaveText('The oldest age cannot be below the youngest');
  await phone.inspect('dating-setup-preferences');
  await phone.field('Oldest age').fill('35');
  const saveRequest = phone.waitForRequest((request) => request.method() === 'PUT');
  await phone.button('Start dating').click();

  await expect(phone.heading('Wren, 28')).toBeVisible();
  expect((await saveRequest).postDataJSON()).toMatchObject(snapToCell(DOWNTOWN, ROUGH_CELL_KM));
  expect(await member.get('/dating/profile')).toMatchObject({
    name: 'Ada',
    age: 29,
    interestedIn: ['woman'],
    ageMin: 25,
    ageMax: 35,
  });
});

test('a long press and a drag reorders photos', async ({ server, openPhone }) => {
  const noor = await signUpDemoDater(server, 'Noor');
  const phone = await openPhone(noor);
  await openDatingSettings(phone);
  await phone.button(/^Photos/).click();

  const moveTo = await startDrag(phone.button('Photo 2'));
  await expect(phone.button('Photo 2')).toHaveCSS('z-index', '1');
  await moveTo(-120);
  await phone.mouse.up();
  await expect(phone.button('Photo 1').locator('img')).toHaveAttribute('src', noor.profile.photos[1]);
  await phone.button('Save').click();

  await expect(phone.heading('Dating settings')).toBeVisible();
  expect((await noor.get('/dating/profile')).photoIds).toEqual(noor.profile.photoIds.toReversed());
});

test('with location denied, a searched town sets the dating area', async ({ server, openPhone }) => {
  const [noor] = await Promise.all([
    signUpDemoDater(server, 'Noor'),
    signUpDemoDater(server, 'Wren', { lat: 43.04, lng: -87.91 }),
  ]);
  const phone = await openPhone(noor, { permission: 'denied' });
  await phone.openTab('Dating');
  await phone.button('Change preferences').click();
  await getChip(phone, 'A town').click();
  await pickPlace(phone, 'Milwaukee');
  await phone.button('Save').click();

  await expect(phone.heading('Wren, 28')).toBeVisible();
});

test('settings pause the profile, then delete it after a confirmation', async ({ server, openPhone }) => {
  const noor = await signUpDemoDater(server, 'Noor');
  const phone = await openPhone(noor);
  await openDatingSettings(phone);
  await phone.inspect('dating-settings');
  await phone.toggle('Pause dating').click();
  await phone.button('Back').click();
  await expect(phone.heading('Dating is paused')).toBeVisible();
  await phone.inspect('dating-paused');

  await phone.button('Dating settings').click();
  await phone.button('Delete dating profile').click();
  await phone.button('Delete').click();
  await expect(phone.button('Set up dating')).toBeVisible();
  await expect(noor.get('/dating/profile')).rejects.toMatchObject({ status: 404 });
});
