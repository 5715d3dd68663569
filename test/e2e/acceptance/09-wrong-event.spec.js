import { publishEvent } from '../../support/events.js';
import { allowCamera, showToCamera } from '../support/camera.js';
import { captureTicketCode, getVerdict, openOrganiserScanner, VERDICT_COLOURS } from '../support/door.js';
import { expect, test } from '../support/fixtures.js';

test('acceptance check 9: a ticket from another event scans red, as "Wrong event"', async ({ server, openPhone }) => {
  const [organiser, otherOrganiser] = await Promise.all([server.signUp(), server.signUp()]);
  const event = await publishEvent(organiser);
  const otherEvent = await publishEvent(otherOrganiser, { title: 'Sunday Swap Meet' });
  await organiser.post(`/events/${otherEvent.id}/rsvp`);
  const phone = await openPhone(organiser);
  const qrScreenshot = await captureTicketCode(phone, otherEvent);
  await phone.button('Back').click();
  await allowCamera(phone);
  await openOrganiserScanner(phone, event);

  await showToCamera(qrScreenshot);

  await expect(getVerdict(phone, 'Wrong event')).toHaveCSS('background-color', VERDICT_COLOURS.red);
  await phone.inspect('scanner-red');
});
