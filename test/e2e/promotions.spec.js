import { importVenues } from '@pinfolk/server/places/import/importVenues';
import { BAKERY, listPromotions, savePromotion } from '../support/promotions.js';
import { expect, test } from './support/fixtures.js';
import { getPin, openFromMapList } from './support/map.js';
import { pickPhoto } from './support/photos.js';
import { pickPlace } from './support/places.js';

const MARKET = { name: 'Foundry Market', address: '12 Foundry Lane', lat: 41.886, lng: -87.634 };

async function openEditor(phone) {
  await phone.openTab('Me');
  await phone.button(/^Promotion Put your business/).click();
}

test("a promotion goes from the editor to another member's map", async ({ server, openPhone }) => {
  await importVenues(server.ctx, [MARKET]);
  const owner = await server.signUp();
  const ownerPhone = await openPhone(owner);
  await openEditor(ownerPhone);
  await expect(ownerPhone.button('Place: Search, or drop a pin')).toBeVisible();
  await ownerPhone.inspect('promotion-editor-empty');

  await ownerPhone.field('Business name').fill('Crumb Bakery');
  await ownerPhone.getByRole('radio', { name: 'Food' }).click();
  await ownerPhone.field('Description').fill('Sourdough from seven.');
  await ownerPhone.field('Link').fill('crumb.example/menu');
  await pickPhoto(ownerPhone.button('Add picture'));
  await expect(
    ownerPhone.getByRole('group', { name: 'Preview' }).getByAltText('Picture of Crumb Bakery'),
  ).toBeVisible();
  await ownerPhone.button('Place: Search, or drop a pin').click();
  await pickPlace(ownerPhone, 'foundry markt', MARKET.name);
  await ownerPhone.getByRole('radio', { name: '30 days' }).click();
  await ownerPhone.inspect('promotion-editor-placement');
  await ownerPhone.button('Publish').click();
  await expect(ownerPhone.text('Your promotion is on the map')).toBeVisible();

  const viewerPhone = await openPhone(await server.signUp());
  await getPin(viewerPhone, 'Crumb Bakery').click();
  const sheet = viewerPhone.getByRole('dialog', { name: 'Crumb Bakery' });
  await expect(sheet).toContainText('Sourdough from seven.');
  await expect(sheet.getByRole('link', { name: 'crumb.example' })).toBeVisible();
  await expect(sheet).not.toContainText(owner.handle);
  await viewerPhone.inspect('promotion-sheet');
});

test('field errors keep the rest of the form', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.signUp());
  await openEditor(phone);
  await phone.field('Business name').fill('Crumb Bakery');
  await phone.getByRole('radio', { name: 'Food' }).click();
  await phone.field('Description').fill('Sourdough from seven.');
  await phone.field('Link').fill('not a link');
  await phone.button('Publish').click();
  await pickPhoto(phone.button('Add picture'), Buffer.from('not an image'));

  await expect(phone.getByRole('alert')).toHaveText([/photo/, /Enter a web address/, 'Choose where the business is']);
  await expect(phone.field('Business name')).toHaveValue('Crumb Bakery');
  await expect(phone.field('Description')).toHaveValue('Sourdough from seven.');
  await phone.inspect('promotion-editor-errors');
});

test('an edit keeps the end date', async ({ server, openPhone }) => {
  const owner = await server.signUp();
  const name = 'Пекарня «Тёплый хлеб» и кофейня на углу 面包咖啡馆';
  const { expiresAt } = await savePromotion(owner, { name });
  const phone = await openPhone(owner);
  await openFromMapList(phone, name);
  await phone.button('Edit your promotion').click();
  await expect(phone.field('Business name')).toHaveValue(name);
  await phone.inspect('promotion-editor-active');

  await phone.field('Description').fill('Now open on Sundays.');
  await phone.button('Save changes').click();
  await expect(phone.text('Your promotion is updated')).toBeVisible();
  expect(await owner.get('/me/promotion')).toMatchObject({ text: 'Now open on Sundays.', expiresAt });
});

test('the owner ends a promotion after confirming', async ({ server, openPhone }) => {
  const owner = await server.signUp();
  await savePromotion(owner);
  const phone = await openPhone(owner);
  await openEditor(phone);

  await phone.button('End now').click();
  await phone.button('End promotion').click();
  await expect(phone.text('Your promotion has ended')).toBeVisible();
  expect(await listPromotions(owner)).toEqual([]);
});

test('Report opens the report form for the business', async ({ server, openPhone }) => {
  await savePromotion(await server.signUp());
  const phone = await openPhone(await server.signUp());
  await openFromMapList(phone, BAKERY.name);

  await phone.button('Report').click();
  await expect(phone.getByRole('radio', { name: 'Scam or fraud' })).toBeVisible();
  await expect(phone.text(BAKERY.name)).toBeVisible();
});

test('a hidden business leaves the map until it is unhidden in Settings', async ({ server, openPhone }) => {
  await savePromotion(await server.signUp());
  const phone = await openPhone(await server.signUp());
  await getPin(phone, BAKERY.name).click();
  await phone.button('Hide this business').click();
  await expect(getPin(phone, BAKERY.name)).toBeHidden();

  // Reloading clears the undo toast, which would cover the first row of the list.
  await phone.reload();
  await phone.openTab('Me');
  await phone.button(/^Settings/).click();
  await phone.button(/^Hidden businesses/).click();
  await expect(phone.button(`Unhide ${BAKERY.name}`)).toBeVisible();
  await phone.inspect('hidden-businesses');
  await phone.button(`Unhide ${BAKERY.name}`).click();
  await expect(phone.heading('No hidden businesses')).toBeVisible();
  await phone.inspect('hidden-businesses-empty');

  await phone.button('Back').click();
  await phone.button('Back').click();
  await phone.openTab('Map');
  await expect(getPin(phone, BAKERY.name)).toBeVisible();
});
