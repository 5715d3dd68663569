import { MINUTE } from '@pinfolk/common/time';
import { createCode } from '../support/introductions.js';
import { allowCamera, showToCamera } from './support/camera.js';
import { expect, test } from './support/fixtures.js';

async function openConnectQr(phone) {
  await phone.openTab('Me');
  await phone.button(/^Connect by QR/).click();
}

test("a member scans another's code and sends a request, with location denied on both", async ({
  server,
  openPhone,
}) => {
  const owner = await server.signUp({ displayName: 'Ada', bio: 'A hidden bio', visibility: { displayName: true } });
  const scanner = await server.signUp();
  const [ownerPhone, scannerPhone] = await Promise.all(
    [owner, scanner].map((member) => openPhone(member, { permission: 'denied' })),
  );

  await openConnectQr(ownerPhone);
  const qrScreenshot = await ownerPhone.getByRole('img', { name: 'Your QR code' }).screenshot();
  await allowCamera(scannerPhone);
  await showToCamera(qrScreenshot);
  await openConnectQr(scannerPhone);
  await scannerPhone.getByRole('tab', { name: 'Scan a code' }).click();

  await expect(scannerPhone.text('Ada')).toBeVisible();
  await expect(scannerPhone.text('A hidden bio')).toBeHidden();
  await ownerPhone.inspect('connect-own-code');
  await scannerPhone.inspect('connect-scanned');
  await scannerPhone.field('Note').fill('Third row, green jacket');
  await scannerPhone.button('Send chat request').click();

  await expect(scannerPhone.text('Request sent')).toBeVisible();
  expect((await owner.get('/requests')).items).toMatchObject([
    { note: 'Third row, green jacket', peer: { handle: scanner.handle } },
  ]);
});

test('an expired code that opens the app as a link says that it has expired', async ({ server, openPhone }) => {
  const code = await createCode(await server.signUp());
  await server.advance(2 * MINUTE);
  const phone = await openPhone(await server.signUp(), { link: code });

  await expect(phone.text('That code has expired')).toBeVisible();
  await phone.inspect('connect-expired');
});
