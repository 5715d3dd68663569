import { isDeepStrictEqual } from 'node:util';
import { isOnline } from '@pinfolk/common/schemas/events';
import { conflict } from '../errors.js';
import { getShareUrl } from '../events/presenter.js';
import { formatEventTime } from '../events/times.js';
import { sendToMember } from '../members/contact.js';
import { notifyHolders } from '../tickets/notices.js';

const TIME_AND_VENUE_FIELDS = ['startAt', 'endAt', 'mode', 'venueName', 'lat', 'lng'];

// Each change sends a mail or an SMS to every holder, so an unlimited number would be a channel for spam.
const MAX_REVISIONS = 20;

export const hasTimeOrVenueChanged = (event, values) =>
  TIME_AND_VENUE_FIELDS.some((field) => !isDeepStrictEqual(event[field], values[field]));

/** Increments `event.revision`, and queues `sendChangeNotice` for each holder. Throws 409 past `MAX_REVISIONS`. */
export async function queueChangeNotices(ctx, event, transaction) {
  const revision = event.revision + 1;
  if (revision > MAX_REVISIONS) {
    throw conflict('too_many_changes', `An event with guests can change its time or place ${MAX_REVISIONS} times`);
  }
  await event.update({ revision }, { transaction });
  await notifyHolders(ctx, { eventIds: [event.id], job: 'sendChangeNotice', payload: { revision } }, transaction);
}

/** Job: sends one holder the current time and venue. Does nothing when a later revision or a cancellation exists. */
export async function sendChangeNotice(ctx, { memberId, eventId, revision }) {
  const event = await ctx.models.Event.findOne({ where: { id: eventId, revision, status: 'published' } });
  if (!event) return;
  ctx.live.send(memberId, 'event:update', { eventId });
  const locations = [event.venueName, isOnline(event) && 'online'].filter(Boolean);
  const lines = [
    `The time or place of ${event.title} has changed. Your ticket is still valid.`,
    '',
    `When: ${formatEventTime(event)}`,
    `Where: ${locations.join(' and ')}`,
    '',
    getShareUrl(ctx, eventId),
  ];
  await sendToMember(ctx, memberId, { subject: `${event.title} has changed`, text: lines.join('\n') });
}

/** Job: notifies one holder that the event is cancelled. */
export async function sendCancellationNotice(ctx, { memberId, eventId }) {
  const event = await ctx.models.Event.findByPk(eventId);
  if (!event) return;
  ctx.live.send(memberId, 'event:update', { eventId });
  const tickets = await ctx.models.Ticket.findAll({ where: { eventId, holderId: memberId }, attributes: ['orderId'] });
  const sentences = [
    `${event.title} (${formatEventTime(event)}) has been cancelled.`,
    'Your tickets are no longer valid.',
    tickets.some((ticket) => ticket.orderId) && 'What you paid will be refunded in full through PayPal.',
  ];
  const text = sentences.filter(Boolean).join(' ');
  await sendToMember(ctx, memberId, { subject: `${event.title} has been cancelled`, text });
}
