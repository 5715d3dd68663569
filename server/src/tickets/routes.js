import { rsvpSchema, ticketsQuery } from '@pinfolk/common/schemas/tickets';
import { HOUR } from '@pinfolk/common/time';
import { route } from '../http/route.js';
import { cancelRsvp, createRsvp } from './rsvp.js';
import { listTickets, readTicket } from './tickets.js';

// Each RSVP sends a confirmation, which may be an SMS that the operator pays for.
const RSVP_LIMIT = { name: 'rsvps', count: 120, per: HOUR };

export const routes = [
  route('POST /events/:id/rsvp', { limit: RSVP_LIMIT, body: rsvpSchema }, (ctx, { memberId, params, body }) =>
    createRsvp(ctx, { ...body, eventId: params.id, memberId }),
  ),

  // A suspended member's tickets stay valid, so they can still be read.
  route('GET /tickets', { whileSuspended: true, query: ticketsQuery }, (ctx, { memberId, query }) =>
    listTickets(ctx, memberId, query),
  ),

  route('GET /tickets/:id', { whileSuspended: true }, (ctx, { memberId, params }) =>
    readTicket(ctx, memberId, params.id),
  ),

  route('POST /tickets/:id/cancel', {}, (ctx, { memberId, params }) => cancelRsvp(ctx, memberId, params.id)),
];
