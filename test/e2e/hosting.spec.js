import { createDraft, createTicketType, publishEvent } from '../support/events.js';
import { buyTickets } from '../support/orders.js';
import { pickDate } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import { pickPhoto } from './support/photos.js';
import { pickPlace } from './support/places.js';

async function openEditor(openPhone, organiser, event, options) {
  const phone = await openPhone(organiser, { link: event.shareUrl, ...options });
  await phone.button('Edit').click();
  await expect(phone.field('Title')).toHaveValue(event.title);
  return phone;
}

test('a new event is saved as a draft once its errors are fixed', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.signUp());
  await phone.openTab('Events');
  await phone.getByRole('tab', { name: 'Hosting' }).click();
  await phone.button('Create an event').click();
  await phone.field('Capacity').fill('1,200');
  await phone.field('Title').fill('Spanish Conversation Hour');
  await phone.button('Save draft').click();
  await expect(phone.getByRole('alert')).toBeInViewport();
  await phone.inspect('editor-errors');

  await phone.getByRole('radio', { name: 'Virtual' }).click();
  await phone.field('Join link').fill('meet.example.com/spanish');
  await pickPhoto(phone.button('Add cover'));
  await expect(phone.button('Remove cover')).toBeVisible();
  await phone.button('Save draft').click();
  await expect(phone.getByRole('button', { name: 'Spanish Conversation Hour' })).toContainText('Draft');
  await phone.inspect('hosting');
});

test('leaving the editor with unsaved work asks first', async ({ server, openPhone }) => {
  const organiser = await server.signUp();
  const phone = await openEditor(openPhone, organiser, await createDraft(organiser));
  await phone.field('Title').fill('Unsaved title');

  await phone.button('Back').click();
  await phone.button('Keep editing').click();
  await expect(phone.field('Title')).toHaveValue('Unsaved title');
});

test('a phone in Berlin enters the sales window of a New York event in New York time', async ({
  server,
  openPhone,
}) => {
  const organiser = await server.signUp();
  const event = await createDraft(organiser, { startAt: '2027-04-01T19:00', endAt: '2027-04-01T22:00' });
  const phone = await openEditor(openPhone, organiser, event, { context: { timezoneId: 'Europe/Berlin' } });

  await phone.button('Time zone: Chicago time').click();
  await pickPlace(phone, 'New York City');
  await phone.button('Set a sales window').click();
  await pickDate(phone, 'Sales open', '2027-03-20T10:00');
  await phone.button('Save draft').click();
  await expect(phone.text('Draft saved')).toBeVisible();

  const { ticketTypes } = await organiser.get(`/events/${event.id}`);
  expect(ticketTypes[0].salesStart).toBe('2027-03-20T14:00:00.000Z');
});

test('a price of TWD 99.50 is refused with the reason', async ({ server, openPhone }) => {
  const organiser = await server.signUp();
  const phone = await openEditor(openPhone, organiser, await createDraft(organiser));

  await phone.button('Currency: US dollar (USD)').click();
  await phone.getByRole('radio', { name: 'New Taiwan dollar' }).click();
  await phone.field('Price (TWD)').fill('99.50');
  await phone.button('Publish').click();
  await expect(phone.text('PayPal takes whole amounts only in TWD')).toBeVisible();
});

test('a ticket type with bookings returns to the form when its removal is refused', async ({ server, openPhone }) => {
  const organiser = await server.signUp();
  const event = await publishEvent(organiser, { ticketTypes: [createTicketType()] });
  await buyTickets(await server.signUp(), event);
  const phone = await openEditor(openPhone, organiser, event);

  await phone.button('Remove ticket type 1').click();
  await phone.button('Save changes').click();
  await expect(phone.text('Standard has bookings, so it cannot be removed')).toBeVisible();
  await expect(phone.field('Name')).toHaveValue('Standard');
});

test('moving the start keeps the duration, and asks before notifying guests', async ({ server, openPhone }) => {
  const organiser = await server.signUp();
  const event = await publishEvent(organiser);
  await (await server.signUp()).post(`/events/${event.id}/rsvp`, {});
  const phone = await openEditor(openPhone, organiser, event);

  await pickDate(phone, 'Starts', '2090-06-02T20:00');
  await phone.inspect('editor-times');
  await phone.button('Save changes').click();
  await phone.button('Save and tell guests').click();
  await expect(phone.text('Friday, June 2, 2090')).toBeVisible();
  await expect(phone.text('8:00 PM to 11:00 PM')).toBeVisible();
});

test('a cancelled event moves to the past events of Hosting', async ({ server, openPhone }) => {
  const organiser = await server.signUp();
  const event = await publishEvent(organiser);
  const phone = await openEditor(openPhone, organiser, event);

  await phone.button('Cancel event').click();
  await phone.button('Yes, cancel it').click();
  await expect(phone.heading('Host something')).toBeVisible();
  await phone.getByRole('radio', { name: 'Past' }).click();
  await expect(phone.getByRole('button', { name: event.title })).toContainText('Cancelled');
});
