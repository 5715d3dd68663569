import { formatReference } from '@pinfolk/common/ticketReference';
import { getShareUrl } from '../events/presenter.js';
import { formatEventTime } from '../events/times.js';
import { addJobs } from '../jobs/addJobs.js';
import { sendToContact } from '../members/contact.js';

const FIND_HOLDERS = `
  select distinct holder_id as "memberId", event_id as "eventId" from tickets
  where event_id = any($eventIds) and status <> 'cancelled'`;

const READ_BOOKING = `
  select reference, ticket_types.name as "typeName", email, phone, tickets.event_id as "eventId", title,
    start_at as "startAt", end_at as "endAt", tz, venue_name as "venueName", mode
  from tickets
  join ticket_types on ticket_types.id = ticket_type_id
  join events on events.id = tickets.event_id
  join members on members.id = holder_id
  where tickets.id = any($ticketIds) and tickets.status <> 'cancelled'
  order by position, tickets.id`;

/** Queues `job` once per event and holder of a live ticket, with `memberId` and `eventId` added to its payload. */
export async function notifyHolders(ctx, { eventIds, job, payload }, transaction) {
  const holders = await ctx.db.rows(FIND_HOLDERS, { eventIds }, transaction);
  const payloads = holders.map(({ memberId, eventId }) => ({ ...payload, memberId, eventId }));
  await addJobs(ctx, job, payloads, transaction);
}

/** Sends one booking's confirmation. It lists the ticket references, so that check-in works without the app. */
export async function sendTicketConfirmation(ctx, { ticketIds }) {
  const tickets = await ctx.db.rows(READ_BOOKING, { ticketIds });
  if (tickets.length === 0) return;
  const [booking] = tickets;
  const ticketsLabel = tickets.length === 1 ? 'Your ticket' : `Your ${tickets.length} tickets`;
  const lines = [
    `You are going to ${booking.title}.`,
    formatEventTime(booking),
    booking.mode === 'virtual' ? 'Online' : booking.venueName,
    '',
    `${ticketsLabel}, also in Pinfolk under My Tickets:`,
    ...tickets.map(({ reference, typeName }) => `${formatReference(reference)} (${typeName})`),
    '',
    getShareUrl(ctx, booking.eventId),
  ];
  await sendToContact(ctx, booking, { subject: `${ticketsLabel} for ${booking.title}`, text: lines.join('\n') });
}
