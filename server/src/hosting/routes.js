import { eventChangeSchema, eventSchema, hostedQuery } from '@pinfolk/common/schemas/events';
import { HOUR } from '@pinfolk/common/time';
import { route } from '../http/route.js';
import { cancelEvent } from './cancellation.js';
import { createEvent, deleteDraft, updateEvent } from './editing.js';
import { listHostedEvents } from './hostedEvents.js';
import { readJoinUrl } from './joinUrl.js';
import { publishEvent } from './publishing.js';

const SAVE_LIMIT = {
  name: 'event-saves',
  count: 300,
  per: HOUR,
  message: 'You can save events 300 times an hour. Try again later.',
};

export const routes = [
  route('GET /me/events', { query: hostedQuery }, (ctx, { memberId, query }) => listHostedEvents(ctx, memberId, query)),

  route('POST /events', { limit: SAVE_LIMIT, body: eventSchema }, (ctx, { memberId, body }) =>
    createEvent(ctx, memberId, body),
  ),

  route('PATCH /events/:id', { limit: SAVE_LIMIT, body: eventChangeSchema }, (ctx, { memberId, params, body }) =>
    updateEvent(ctx, memberId, params.id, body),
  ),

  route('DELETE /events/:id', {}, (ctx, { memberId, params }) => deleteDraft(ctx, memberId, params.id)),

  route('POST /events/:id/publish', {}, (ctx, { memberId, params }) => publishEvent(ctx, memberId, params.id)),

  route('POST /events/:id/cancel', {}, (ctx, { memberId, params }) => cancelEvent(ctx, memberId, params.id)),

  route('GET /events/:id/join-url', {}, (ctx, { memberId, params }) => readJoinUrl(ctx, memberId, params.id)),
];
