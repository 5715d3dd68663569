import { addDoorStaff, createOfflineScan, syncScans } from '../support/door.js';
import { buyTickets, listEventTickets } from '../support/orders.js';
import { createSale } from '../support/sales.js';
import { allowCamera } from './support/camera.js';
import { enterCode, getVerdict, openHostedEvent, openOrganiserScanner } from './support/door.js';
import { expect, test } from './support/fixtures.js';

const listStatuses = async (buyer, event) => (await listEventTickets(buyer, event)).map((ticket) => ticket.status);

test('offline scans survive a reload, and sync with their conflict when the signal returns', async ({
  server,
  openPhone,
}) => {
  const { organiser, event, buyer } = await createSale(server);
  const { tickets } = await buyTickets(buyer, event, { qty: 2, holderName: 'Zoë van Dijk' });
  const [staff, otherStaff] = await Promise.all([server.signUp(), server.signUp()]);
  await addDoorStaff(organiser, event, staff);
  await addDoorStaff(organiser, event, otherStaff);
  const phone = await openPhone(staff);
  await allowCamera(phone);
  await openHostedEvent(phone, event);
  await expect(phone.text('Works with no signal')).toBeVisible();

  phone.signal.hang();
  await enterCode(phone, tickets[0].reference);
  await expect(getVerdict(phone, 'Valid ticket')).toContainText('Offline');
  await phone.inspect('scanner-green-offline');

  phone.signal.drop();
  await phone.reload();
  await openHostedEvent(phone, event);
  await enterCode(phone, tickets[0].code);
  await getVerdict(phone, 'Already used').getByRole('button', { name: 'Scan next' }).click();
  await enterCode(phone, 'ZZZZ-ZZZZ');
  await expect(getVerdict(phone, 'Not on the list')).toContainText('List saved');
  await phone.inspect('scanner-not-listed');
  await phone.button('Scan next').click();
  await syncScans(otherStaff, event, [createOfflineScan(tickets[1].code)]);
  await enterCode(phone, tickets[1].reference);
  await getVerdict(phone, 'Valid ticket').getByRole('button', { name: 'Scan next' }).click();
  await expect(phone.text('Offline · 2 scans waiting')).toBeVisible();
  await phone.inspect('scanner-offline');

  phone.signal.restore();
  await expect(phone.text('Works with no signal')).toBeVisible();
  expect(await listStatuses(buyer, event)).toEqual(['checked_in', 'checked_in']);
  await phone.button(/^1 conflict/).click();
  await expect(phone.text(`Scanned offline by ${otherStaff.handle}`)).toBeVisible();
  await expect(phone.text('Scanned offline by you')).toBeVisible();
  await phone.inspect('conflicts');
});

test('with the camera denied, a guest is found by name and checked in, and the check-in is undone', async ({
  server,
  openPhone,
}) => {
  const { organiser, event, buyer } = await createSale(server);
  await buyTickets(buyer, event, { holderName: 'Zoë Featherstonehaugh-Cholmondeley 测试' });
  const phone = await openPhone(organiser);
  // Granting any permission denies all the others.
  await phone.context().grantPermissions(['notifications']);
  await openOrganiserScanner(phone, event);
  await phone.button('Allow camera').click();
  await expect(phone.button('Open settings')).toBeVisible();
  await phone.inspect('scanner-denied');

  await phone.button('Find guest').click();
  await phone.getByRole('searchbox').fill('zoe');
  await phone.button('Check in').click();
  await expect(phone.button('Undo')).toBeVisible();
  expect(await listStatuses(buyer, event)).toEqual(['checked_in']);
  await phone.inspect('find-guest');

  await phone.button('Undo').click();
  await phone.button('Undo check-in').click();
  await expect(phone.button('Check in')).toBeVisible();
  expect(await listStatuses(buyer, event)).toEqual(['valid']);
});

test('a member who accepts a shared invitation has the scanner until the organiser removes them', async ({
  server,
  openPhone,
}) => {
  const { organiser, event } = await createSale(server);
  const staff = await server.signUp();
  const organiserPhone = await openPhone(organiser, {
    context: { permissions: ['clipboard-read', 'clipboard-write'] },
  });
  await openHostedEvent(organiserPhone, event);
  await organiserPhone.button(/^Door staff/).click();
  await organiserPhone.button('Invite someone').click();
  await expect(organiserPhone.text('Link copied')).toBeVisible();
  const link = await organiserPhone.evaluate(() => navigator.clipboard.readText());

  const staffPhone = await openPhone(staff, { link });
  await expect(staffPhone.heading(event.title)).toBeVisible();
  await staffPhone.inspect('door-invitation');
  await staffPhone.button('Accept invitation').click();
  await expect(staffPhone.text('Works with no signal')).toBeVisible();
  await staffPhone.button('Enter code').click();
  await staffPhone.field('Ticket reference').fill('ZZZZ-ZZZZ');
  await staffPhone.inspect('scanner-manual-entry');

  await expect(organiserPhone.text(staff.handle)).toBeVisible();
  await organiserPhone.inspect('door-staff');
  await organiserPhone.button(`Remove ${staff.handle}`).click();
  await organiserPhone.button('Remove').click();
  await expect(organiserPhone.heading('Only you can scan')).toBeVisible();

  await staffPhone.keyboard.press('Enter');
  await expect(staffPhone.heading('You cannot scan this event')).toBeVisible();
});
