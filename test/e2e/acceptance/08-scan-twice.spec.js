import { publishEvent } from '../../support/events.js';
import { allowCamera, clearCamera, showToCamera } from '../support/camera.js';
import { captureTicketCode, getVerdict, openOrganiserScanner, VERDICT_COLOURS } from '../support/door.js';
import { expect, test } from '../support/fixtures.js';

test('acceptance check 8: a valid ticket scans green, and then amber with its check-in time', async ({
  server,
  openPhone,
}) => {
  const [organiser, holder] = await Promise.all([server.signUp(), server.signUp()]);
  const event = await publishEvent(organiser);
  const ticket = await holder.post(`/events/${event.id}/rsvp`);
  const qrScreenshot = await captureTicketCode(await openPhone(holder, { context: { colorScheme: 'dark' } }), event);
  const phone = await openPhone(organiser);
  await allowCamera(phone);
  await openOrganiserScanner(phone, event);
  await expect(phone.text('List saved just now')).toBeVisible();
  await phone.inspect('scanner');

  await showToCamera(qrScreenshot);
  await expect(getVerdict(phone, 'Valid ticket')).toHaveCSS('background-color', VERDICT_COLOURS.green);
  await phone.inspect('scanner-green');

  await phone.button('Scan next').click();
  await expect(phone.text('Just scanned')).toBeVisible();
  await clearCamera();
  await expect(phone.text('Point at a ticket')).toBeVisible();
  await showToCamera(qrScreenshot);

  const verdict = getVerdict(phone, 'Already used');
  await expect(verdict).toHaveCSS('background-color', VERDICT_COLOURS.amber);
  const { checkedInAt } = await holder.get(`/tickets/${ticket.id}`);
  const expectedTime = new Date(checkedInAt).toLocaleTimeString('en-US', { timeZone: event.tz, timeStyle: 'short' });
  await expect(verdict).toContainText(`Checked in at ${expectedTime}`);
  await phone.inspect('scanner-amber');
});
