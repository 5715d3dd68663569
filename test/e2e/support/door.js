async function openEventsItem(phone, section, event) {
  await phone.openTab('Events');
  await phone.getByRole('tab', { name: section }).click();
  await phone.getByRole('button', { name: event.title }).click();
}

/** Opens `event` from Hosting: its dashboard for the organiser, and its scanner for door staff. */
export const openHostedEvent = (phone, event) => openEventsItem(phone, 'Hosting', event);

/** Opens the member's ticket to `event`, and returns a screenshot of its QR code. */
export async function captureTicketCode(phone, event) {
  await openEventsItem(phone, 'My Tickets', event);
  return phone.getByRole('img', { name: 'Ticket QR code' }).screenshot();
}

export async function openOrganiserScanner(phone, event) {
  await openHostedEvent(phone, event);
  await phone.button('Scan tickets').click();
}

export async function enterCode(phone, code) {
  await phone.button('Enter code').click();
  await phone.field('Ticket reference').fill(code);
  await phone.field('Ticket reference').press('Enter');
}

/** Returns the locator of the full-screen verdict with this `title`. */
export const getVerdict = (phone, title) => phone.getByRole('alertdialog', { name: title, exact: true });

export const VERDICT_COLOURS = { green: 'rgb(11, 122, 69)', amber: 'rgb(255, 176, 32)', red: 'rgb(198, 40, 57)' };
