import { openDemoTown } from '@pinfolk/dev-server/demo/index';
import { expect, test } from './support/fixtures.js';

test.use({ serverOptions: { populate: openDemoTown }, viewport: { width: 1280, height: 900 } });

test('a demo login in the dev panel signs the phone in to the seeded town', async ({ server, page }) => {
  const phone = page.frameLocator('iframe[title="Phone 1"]');
  await page.goto(`${server.url}/?streets=off`);

  await page.getByRole('button', { name: /^Theo/ }).click();
  await phone.getByRole('tab', { name: 'Events' }).click();
  await phone.getByRole('tab', { name: 'Hosting' }).click();

  await expect(phone.getByRole('button', { name: /Rooftop Jazz Night/ })).toContainText('booked');
});
