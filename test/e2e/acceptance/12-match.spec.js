import { dragCard, signUpDemoDater } from '../support/dating.js';
import { expect, test } from '../support/fixtures.js';

test('acceptance check 12: two users swipe right, both get a match, and a chat is available', async ({
  server,
  openPhone,
}) => {
  const [noorPhone, julesPhone] = await Promise.all(
    ['Noor', 'Jules'].map(async (name) => openPhone(await signUpDemoDater(server, name))),
  );
  await noorPhone.openTab('Dating');
  await dragCard(noorPhone, 'Jules', 170);
  await expect(noorPhone.heading('Nobody new for now')).toBeVisible();
  await julesPhone.openTab('Dating');
  await dragCard(julesPhone, 'Noor', 170);

  await expect(noorPhone.text('You and Jules like each other')).toBeVisible();
  await expect(julesPhone.text('You and Noor like each other')).toBeVisible();
  await noorPhone.inspect('dating-match');

  await noorPhone.button('Say hello').click();
  await julesPhone.button('Say hello').click();
  await noorPhone.field('Message').fill('Breakfast on Sunday?');
  await noorPhone.button('Send').click();
  await expect(julesPhone.text('Breakfast on Sunday?')).toBeVisible();
});
