import { discoverQuery } from '@pinfolk/common/schemas/events';
import { id } from '@pinfolk/common/schemas/fields';
import { nearbyQuery } from '@pinfolk/common/schemas/nearby';
import { sendPage } from '../http/page.js';
import { route } from '../http/route.js';
import { presentAppleAssociation, presentAssetLinks } from './appLinks.js';
import { buildCalendarFile } from './calendar.js';
import { discoverEvents } from './discover.js';
import { readEvent } from './events.js';
import { listNearbyEvents } from './nearby.js';
import { buildEventPage } from './publicPage.js';

const UUID_LENGTH = 36;

export const routes = [
  route('GET /nearby/events', { query: nearbyQuery }, (ctx, { query }) => listNearbyEvents(ctx, query)),

  route('GET /events', { query: discoverQuery }, (ctx, { query }) => discoverEvents(ctx, query)),

  route('GET /events/:id', {}, (ctx, { memberId, params }) => readEvent(ctx, memberId, params.id)),

  // The id is parsed here so that a truncated link gets the HTML 404 page, and trailing punctuation is ignored.
  route('GET /e/:slug', { public: true }, async (ctx, { params, response }) => {
    const { data: eventId } = id.safeParse(params.slug.slice(0, UUID_LENGTH));
    sendPage(response, await buildEventPage(ctx, eventId));
  }),

  route('GET /e/:id/calendar.ics', { public: true }, async (ctx, { params, response }) => {
    const calendarFile = await buildCalendarFile(ctx, params.id);
    response.attachment('event.ics').send(calendarFile);
  }),

  route('GET /.well-known/apple-app-site-association', { public: true }, presentAppleAssociation),

  route('GET /.well-known/assetlinks.json', { public: true }, presentAssetLinks),
];
