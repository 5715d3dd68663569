import { sendMessage, startChat } from '../support/chat.js';
import { publishEvent } from '../support/events.js';
import { uploadImage } from '../support/images.js';
import { sendReport, signUpModerator, suspendMember } from '../support/moderation.js';
import { signUpNearby } from '../support/presence.js';
import { confirmDialog } from './support/chat.js';
import { expect, test } from './support/fixtures.js';
import { getPin } from './support/map.js';
import { tapRow } from './support/settings.js';

async function openModeration(phone) {
  await phone.openTab('Me');
  await tapRow(phone, 'Moderation');
}

test("a reported member is suspended by a moderator, and leaves the reporter's map", async ({ server, openPhone }) => {
  const offender = await signUpNearby(server, {
    displayName: 'Pinfolk Support',
    bio: 'Send us your sign-in code to get verified.',
    visibility: { displayName: true, bio: true, photo: true },
  });
  await offender.patch('/me', { photoId: (await uploadImage(offender)).id });
  const [reporterPhone, moderatorPhone] = await Promise.all([
    openPhone(await signUpNearby(server)),
    openPhone(await signUpModerator(server)),
  ]);

  await getPin(reporterPhone, 'Pinfolk Support').click();
  await reporterPhone.button('Report').click();
  await reporterPhone.field('What happened? (optional)').fill('They asked for my code.');
  await reporterPhone.button('Send report').click();
  await expect(reporterPhone.getByRole('alert')).toContainText('Choose a reason');
  await reporterPhone.getByRole('radio', { name: 'Pretending to be someone' }).click();
  await reporterPhone.inspect('report');
  await reporterPhone.button('Send report').click();
  await reporterPhone.button('Done').click();
  await reporterPhone.button('Close').click({ position: { x: 20, y: 20 } });
  await expect(getPin(reporterPhone, 'Pinfolk Support')).toBeVisible();

  await openModeration(moderatorPhone);
  await tapRow(moderatorPhone, offender.handle);
  await expect(moderatorPhone.text('They asked for my code.')).toBeVisible();
  await expect(moderatorPhone.text('Send us your sign-in code')).toBeVisible();
  await moderatorPhone.inspect('report-review');
  await moderatorPhone.button('Suspend').click();
  await confirmDialog(moderatorPhone, 'Suspend only');

  await expect(moderatorPhone.heading('All clear')).toBeVisible();
  await expect(getPin(reporterPhone, 'Pinfolk Support')).toBeHidden();
});

test('a dismissal and a restoration appear in the history', async ({ server, openPhone }) => {
  const [sender, reporter] = await Promise.all([signUpNearby(server), signUpNearby(server)]);
  const conversationId = await startChat(sender, reporter);
  await sendMessage(await sender.connect(), conversationId, 'Deep dish is a casserole. 深盘披萨是砂锅菜。');
  await sendMessage(await reporter.connect(), conversationId, 'Take that back.');
  await sendReport(server, reporter, { kind: 'chat', targetId: conversationId, reason: 'harassment' });
  await suspendMember(server, await server.signUp());
  const phone = await openPhone(await signUpModerator(server));
  await openModeration(phone);

  await expect(phone.text(`Chat with ${sender.handle}`)).toBeVisible();
  await phone.inspect('moderation-reports');
  await tapRow(phone, 'Chat with');
  await expect(phone.text('Take that back.')).toBeVisible();
  await phone.inspect('report-review-chat');
  await phone.button('Dismiss').click();
  await confirmDialog(phone, 'Dismiss report');

  await phone.getByRole('tab', { name: 'Suspended' }).click();
  await expect(phone.button(/^Restore/)).toBeVisible();
  await phone.inspect('moderation-suspensions');
  await phone.button(/^Restore/).click();
  await confirmDialog(phone, 'Restore');
  await expect(phone.heading('Nobody is suspended')).toBeVisible();

  await phone.getByRole('tab', { name: 'History' }).click();
  await expect(phone.text('Dismissed a report')).toBeVisible();
  await expect(phone.text('Restored a member')).toBeVisible();
  await phone.inspect('moderation-history');
});

test('a suspended member is told at once and can still show a ticket, until restored', async ({
  server,
  openPhone,
}) => {
  const member = await server.signUp();
  const event = await publishEvent(await server.signUp());
  await member.post(`/events/${event.id}/rsvp`);
  const phone = await openPhone(member);
  await expect.poll(() => server.ctx.live.socketsHere(member.id).length).toBe(1);

  const liftSuspension = await suspendMember(server, member);

  await expect(phone.heading('A moderator has suspended your account')).toBeVisible();
  await expect(phone.text((await member.get('/me/suspension')).reference)).toBeVisible();
  await phone.inspect('suspended');
  await tapRow(phone, 'My Tickets');
  await phone.getByRole('button', { name: event.title }).click();
  await expect(phone.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();

  await liftSuspension();
  await phone.reload();
  await expect(phone.getByRole('tablist', { name: 'Main' })).toBeVisible();
});
