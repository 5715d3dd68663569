import { expect, test } from './support/fixtures.js';
import { pickPhoto } from './support/photos.js';

async function openProfile(phone) {
  await phone.openTab('Me');
  await phone.button(/^Profile and Privacy/).click();
}

test('the preview shows only what is switched on, and saving returns to the map', async ({ server, openPhone }) => {
  const member = await server.signUp();
  const phone = await openPhone(member);
  await openProfile(phone);
  const preview = phone.getByRole('group', { name: 'Preview' });

  await pickPhoto(phone.button('Add photo'));
  await expect(phone.button('Remove photo')).toBeVisible();
  await phone.field('Display name').fill('Ada Lovelace');
  await phone.field('Bio').fill('Engines, poetry and horses.');
  await phone.button('Add Instagram').click();
  await phone.field('Instagram link').fill('https://example.com/ada');
  await expect(preview).not.toContainText(/Ada|Engines|Instagram/);

  await phone.button('Save').click();
  await expect(phone.getByRole('alert')).toHaveText(/Enter your Instagram name/);
  await phone.inspect('profile-bad-link');
  await phone.field('Instagram link').fill('@ada');
  for (const detail of ['Photo', 'Display name', 'Instagram']) await phone.toggle(`Show ${detail}`).click();
  await phone.toggle('Broadcast links').click();
  await phone.button('For 1 hour').click();
  await phone.toggle('Visible on map').click();
  await expect(phone.getByRole('alertdialog')).toContainText('your handle, name, photo and links');
  await phone.inspect('profile-go-visible');
  await phone.button('Until I switch it off').click();

  await expect(preview).toContainText('Ada Lovelace');
  await expect(preview.getByRole('link', { name: 'Instagram' })).toBeVisible();
  await expect(preview).not.toContainText('Engines');
  await phone.button('Save').click();

  await expect(phone.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  expect(await member.get('/me')).toMatchObject({
    onMap: true,
    onMapUntil: null,
    broadcastUntil: expect.any(String),
    photoUrl: expect.any(String),
    visibility: { photo: true, displayName: true, bio: false },
    links: [{ url: 'https://www.instagram.com/ada', visible: true }],
  });
  await phone.openTab('Me');
  await phone.inspect('me');
});

test('typed work survives a slip of the back button and a lost signal', async ({ server, openPhone }) => {
  const member = await server.signUp();
  const phone = await openPhone(member);
  await openProfile(phone);
  await phone.field('Bio').fill('Half a thought');

  await phone.button('Back').click();
  await phone.button('Keep editing').click();
  phone.signal.drop();
  await expect(phone.button('Save')).toBeDisabled();
  await expect(phone.button('Save')).toContainText('Needs a connection');
  await phone.inspect('profile-offline');

  phone.signal.restore();
  await phone.button('Save').click();
  await expect.poll(async () => (await member.get('/me')).bio).toBe('Half a thought');
});
