import { sendRequest, signUpGroup } from '../support/chat.js';
import { signUpDater, startDating } from '../support/dating.js';
import { confirmDialog } from './support/chat.js';
import { expect, test } from './support/fixtures.js';
import { openFromMapList } from './support/map.js';
import { DOWNTOWN } from '../support/presence.js';

test('declining and cancelling remove requests from the list', async ({ server, openPhone }) => {
  const longName = { displayName: 'Александра Константинопольская 山田', visibility: { displayName: true } };
  const [member, sender] = await signUpGroup(server, [{}, longName], DOWNTOWN);
  const [dater] = await Promise.all([signUpDater(server, { name: 'Noor' }), startDating(member)]);
  await sendRequest(sender, member, 'Привет! 你也在上统计课吗？ I missed the notes from last week.');
  await member.post('/requests', { toId: dater.profile.id, source: 'dating', note: 'Which bookshop?' });
  const phone = await openPhone(member);
  await phone.openTab('Chats');
  await expect(phone.heading('No chats yet')).toBeVisible();
  await phone.inspect('chats-empty');

  await phone.getByRole('tab', { name: 'Requests' }).click();
  await expect(phone.text('Expires in 7 days')).toBeVisible();
  await phone.inspect('requests-incoming');
  await phone.button('Decline').click();
  await confirmDialog(phone, 'Decline');
  await expect(phone.heading('No requests waiting')).toBeVisible();

  await phone.getByRole('radio', { name: 'Outgoing' }).click();
  await expect(phone.getByRole('button', { name: /Noor.*Dating/ })).toBeVisible();
  await phone.inspect('requests-outgoing');
  await phone.button('Cancel request').click();
  await expect(phone.heading('No requests sent')).toBeVisible();
});

test('the note field rejects 201 emoji and sends 200', async ({ server, openPhone }) => {
  const [alice, bob] = await signUpGroup(server, [{}, {}], DOWNTOWN);
  const phone = await openPhone(alice);
  await openFromMapList(phone, bob.handle);

  await phone.field('Note').fill('😀'.repeat(201));
  await phone.button('Send chat request').click();
  await expect(phone.text('Use at most 200 characters')).toBeVisible();

  await phone.field('Note').fill('😀'.repeat(200));
  await phone.button('Send chat request').click();
  await expect(phone.button('Cancel request')).toBeVisible();
  expect((await bob.get('/requests')).items[0].note).toBe('😀'.repeat(200));
  await phone.inspect('person-sheet-sent');
});
