/** Opens the Chats tab, then the conversation whose peer is displayed as `name`. */
export async function openChat(phone, name) {
  await phone.openTab('Chats');
  await phone.getByRole('button', { name: `${name},` }).click();
}

/** Returns the locator of the bubble in the open thread whose text is exactly `body`. */
export const getBubble = (phone, body) => phone.getByRole('log', { name: 'Messages' }).getByText(body, { exact: true });

export async function submitMessage(phone, body) {
  await phone.field('Message').fill(body);
  await phone.button('Send').click();
}

export const confirmDialog = (phone, name) => phone.getByRole('alertdialog').getByRole('button', { name }).click();
