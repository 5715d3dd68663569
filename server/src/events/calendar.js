import { hasVenue } from '@pinfolk/common/schemas/events';
import ical, { ICalEventStatus } from 'ical-generator';
import { findEvent } from './events.js';
import { presentEvent } from './presenter.js';

/** Returns the iCalendar file of a public event. Times are in UTC, and the join URL is left out. */
export async function buildCalendarFile(ctx, eventId) {
  const event = await findEvent(ctx, undefined, eventId);
  const { description, shareUrl: url } = presentEvent(ctx, event, { seats: new Map() });
  const calendar = ical({ prodId: { company: 'Pinfolk', product: 'Events', language: 'EN' } });
  calendar.createEvent({
    // With a stable id and a rising sequence, importing the file again updates the entry instead of duplicating it.
    id: event.id,
    sequence: event.revision,
    stamp: ctx.clock.now(),
    start: event.startAt,
    end: event.endAt,
    summary: event.title,
    description: `${description}\n\n${url}`.trim(),
    location: hasVenue(event) ? { title: event.venueName, geo: { lat: event.lat, lon: event.lng } } : 'Online',
    status: event.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    url,
  });
  return calendar.toString();
}
