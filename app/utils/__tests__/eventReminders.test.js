import { after, HOUR } from '@pinfolk/common/time';
import { createEventReminders } from '../eventReminders';

const NOW = new Date('2027-01-15T12:00:00Z');

const createTicket = ({ id = 't1', eventId = 'e1', status = 'valid', startsInHours = 5, mode = 'in_person' } = {}) => ({
  id,
  eventId,
  status,
  event: { id: eventId, title: 'Rooftop Jazz', mode, startAt: after(NOW, startsInHours * HOUR).toISOString() },
});

test('a reminder is due an hour before the event and opens the ticket', () => {
  expect(createEventReminders([createTicket()], NOW)).toMatchObject([
    { title: 'Rooftop Jazz', dueAt: after(NOW, 4 * HOUR), target: { screen: 'Ticket', params: { ticketId: 't1' } } },
  ]);
});

test('the reminder of a virtual event opens the event, which has the join link', () => {
  const [{ target }] = createEventReminders([createTicket({ mode: 'virtual' })], NOW);

  expect(target).toEqual({ screen: 'Event', params: { eventId: 'e1' } });
});

test('several tickets to one event produce one reminder', () => {
  expect(createEventReminders([createTicket(), createTicket({ id: 't2' })], NOW)).toHaveLength(1);
});

test('a cancelled ticket produces no reminder', () => {
  expect(createEventReminders([createTicket({ status: 'cancelled' })], NOW)).toEqual([]);
});

test('an event that starts within the hour produces no reminder', () => {
  expect(createEventReminders([createTicket({ startsInHours: 0.5 })], NOW)).toEqual([]);
});

test('only the 60 earliest reminders are kept', () => {
  const tickets = Array.from({ length: 100 }, (_, index) =>
    createTicket({ eventId: `e${index}`, startsInHours: 200 - index }),
  );

  const reminders = createEventReminders(tickets, NOW);

  expect([reminders.length, reminders[0].id, reminders.at(-1).id]).toEqual([60, 'event-e99', 'event-e40']);
});
