import { getDeckNames, matchDaters } from '../support/dating.js';
import { dragCard, getCardPhoto, signUpDemoDater, startDrag } from './support/dating.js';
import { expect, test } from './support/fixtures.js';

/** Opens Noor's deck, whose cards are Jules and then Wren. */
async function openDeck({ server, openPhone }, phoneOptions) {
  const [noor, jules] = await Promise.all(['Noor', 'Jules', 'Wren'].map((name) => signUpDemoDater(server, name)));
  const phone = await openPhone(noor, phoneOptions);
  await phone.openTab('Dating');
  await expect(phone.heading('Jules, 31')).toBeVisible();
  return { phone, noor, jules };
}

test('a card tells a tap, an abandoned drag and a swipe apart', async ({ server, openPhone }) => {
  const { phone, noor } = await openDeck({ server, openPhone }, { context: { reducedMotion: 'no-preference' } });
  await phone.inspect('dating-deck');
  const photo = getCardPhoto(phone, 'Jules');
  await photo.click({ position: { x: 300, y: 150 } });
  await expect(photo).toHaveAccessibleName('Jules, photo 2 of 2');

  const restingBox = await photo.boundingBox();
  const moveTo = await startDrag(photo);
  await moveTo(150);
  await expect(phone.getByText('Like', { exact: true }).last().locator('..')).toHaveCSS('opacity', '1');
  await moveTo(10);
  await phone.mouse.up();
  await expect.poll(() => photo.boundingBox()).toEqual(restingBox);
  await expect(photo).toHaveAccessibleName('Jules, photo 2 of 2');

  await dragCard(phone, 'Jules', -170);
  await expect(phone.heading('Wren, 28')).toBeVisible();
  await expect.poll(() => getDeckNames(noor)).toEqual(['Wren']);
});

test('a chat request is sent from a card, with the dating face only', async ({ server, openPhone }) => {
  const { phone, noor, jules } = await openDeck({ server, openPhone });
  await phone.button('Chat request').click();
  await phone.field('Note').fill('Which risotto?');
  await phone.inspect('dating-card-sheet');
  await phone.button('Send chat request').click();

  await expect(phone.text('Request sent')).toBeVisible();
  expect((await jules.get('/requests')).items).toMatchObject([
    { source: 'dating', note: 'Which risotto?', peer: { id: noor.profile.id, name: 'Noor' } },
  ]);
});

test('an empty deck offers to widen the distance', async ({ server, openPhone }) => {
  const name = 'Александра-Мария 小林 Wolfeschl';
  const distantDater = { name, bio: '週末は山に登ります。 '.repeat(40), lat: 42.2, maxKm: 100 };
  const [noor] = await Promise.all([signUpDemoDater(server, 'Noor'), signUpDemoDater(server, 'Wren', distantDater)]);
  const phone = await openPhone(noor);
  await phone.openTab('Dating');
  await expect(phone.heading('Nobody new for now')).toBeVisible();
  await phone.inspect('dating-deck-empty');

  await phone.button('Widen to 50 km').click();
  await expect(phone.heading(`${name}, 28`)).toBeVisible();
  await phone.inspect('dating-deck-long-text');
});

test('unmatching from the chat closes it for both', async ({ server, openPhone }) => {
  const [noor, jules] = await Promise.all(['Noor', 'Jules'].map((name) => signUpDemoDater(server, name)));
  await matchDaters(noor, jules);
  const phone = await openPhone(noor);
  await phone.openTab('Chats');
  await phone.button(/^Jules/).click();
  await phone.button('Chat options').click();
  await phone.button('Unmatch').click();
  await phone.getByRole('alertdialog').getByRole('button', { name: 'Unmatch' }).click();

  await expect(phone.heading('Chats')).toBeVisible();
  await expect(phone.button(/^Jules/)).toBeHidden();
  expect((await jules.get('/conversations')).items).toEqual([]);
});
