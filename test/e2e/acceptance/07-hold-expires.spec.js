import { MINUTE } from '@pinfolk/common/time';
import { countRemainingSeats, createSale } from '../../support/sales.js';
import { openCheckout, payWithPayPal } from '../support/checkout.js';
import { openHostedEvent } from '../support/door.js';
import { expect, test } from '../support/fixtures.js';

test('acceptance check 7: an unpaid seat is available again after 10 minutes', async ({ server, openPhone }) => {
  const { organiser, buyer, event } = await createSale(server, { capacity: 1 });
  const organiserPhone = await openPhone(organiser);
  await openHostedEvent(organiserPhone, event);
  const capacityCard = organiserPhone.getByRole('group', { name: 'Capacity', exact: true });

  const phone = await openCheckout(openPhone, buyer, event);
  await payWithPayPal(phone, 'cancel');
  await expect(phone.heading('Payment not finished')).toBeVisible();
  await expect(capacityCard).toContainText('1 held');
  expect(await countRemainingSeats(organiser, event)).toBe(0);
  await phone.inspect('checkout-unpaid');

  await server.advance(10 * MINUTE);

  await expect(capacityCard).not.toContainText('held');
  await expect(phone.text(/^You were not charged/)).toBeVisible();
  expect(await countRemainingSeats(organiser, event)).toBe(1);
  await phone.inspect('checkout-expired');
});
