/** Starts the app at `event` as `buyer`, and opens Checkout. */
export async function openCheckout(openPhone, buyer, event) {
  const phone = await openPhone(buyer, { link: `pinfolk://e/${event.id}` });
  await phone.button('Buy tickets').click();
  return phone;
}

/** Returns the button for `outcome` ('approve', 'decline', 'cancel' or 'slow') on the PayPal stand-in's page. */
export const getPayPalButton = (phone, outcome) =>
  phone.frameLocator('iframe[title="PayPal"]').locator(`button[value="${outcome}"]`);

/** Presses the Checkout button named `label`, and chooses `outcome` at PayPal. */
export async function payWithPayPal(phone, outcome, label = 'Pay with PayPal') {
  await phone.button(label).click();
  await getPayPalButton(phone, outcome).click();
}
