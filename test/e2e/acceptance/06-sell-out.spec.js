import { createSale } from '../../support/sales.js';
import { openCheckout, payWithPayPal } from '../support/checkout.js';
import { openHostedEvent } from '../support/door.js';
import { expect, test } from '../support/fixtures.js';

test('acceptance check 6: two buyers pay, the dashboard shows 2/2 and 20.00, and a third sees "Sold out"', async ({
  server,
  openPhone,
}) => {
  const { organiser, buyers, event } = await createSale(server, { capacity: 2, buyerCount: 3 });
  const organiserPhone = await openPhone(organiser);
  await openHostedEvent(organiserPhone, event);
  await expect(organiserPhone.getByRole('group', { name: 'Revenue' })).toContainText('$0.00');

  for (const buyer of buyers.slice(0, 2)) {
    const phone = await openCheckout(openPhone, buyer, event);
    await payWithPayPal(phone, 'approve');
    await expect(phone.getByRole('tab', { name: 'My Tickets', selected: true })).toBeVisible();
    await expect(phone.button(new RegExp(event.title))).toBeVisible();
  }

  await expect(organiserPhone.getByRole('group', { name: 'Sold by type' })).toContainText('2/2');
  await expect(organiserPhone.getByRole('group', { name: 'Revenue' })).toContainText('$20.00');
  const thirdPhone = await openPhone(buyers[2], { link: `pinfolk://e/${event.id}` });
  await expect(thirdPhone.getByRole('status')).toHaveText('Sold out');
});
