import { before, HOUR } from '@pinfolk/common/time';

// iOS keeps at most 64 scheduled notifications for an app.
const MAX_REMINDER_COUNT = 60;

function createReminder({ id: ticketId, event }) {
  const reminder = { id: `event-${event.id}`, title: event.title, dueAt: before(new Date(event.startAt), HOUR) };
  if (event.mode === 'virtual') {
    const target = { screen: 'Event', params: { eventId: event.id } };
    return { ...reminder, body: 'Starts online in an hour.', target };
  }
  const target = { screen: 'Ticket', params: { ticketId } };
  return { ...reminder, body: 'Starts in an hour. Tap for your ticket.', target };
}

/** Returns one reminder for each event that has a valid ticket and starts more than an hour after `now`. */
export function createEventReminders(tickets, now) {
  const remindersByEventId = new Map();
  for (const ticket of tickets) {
    if (ticket.status !== 'valid' || remindersByEventId.has(ticket.eventId)) continue;
    remindersByEventId.set(ticket.eventId, createReminder(ticket));
  }
  return [...remindersByEventId.values()]
    .filter(({ dueAt }) => dueAt > now)
    .sort((a, b) => a.dueAt - b.dueAt)
    .slice(0, MAX_REMINDER_COUNT);
}
