import { pageQuery } from '@pinfolk/common/schemas/paging';
import { route } from '../http/route.js';
import { listGuests, readGuestStatus } from './guests.js';
import { joinGuestList, leaveGuestList } from './membership.js';

export const routes = [
  route('GET /events/:id/guests', { query: pageQuery }, (ctx, { memberId, params, query }) =>
    listGuests(ctx, memberId, params.id, query),
  ),

  route('GET /events/:id/guests/me', {}, (ctx, { memberId, params }) => readGuestStatus(ctx, memberId, params.id)),

  route('PUT /events/:id/guests/me', {}, (ctx, { memberId, params }) => joinGuestList(ctx, memberId, params.id)),

  route('DELETE /events/:id/guests/me', {}, (ctx, { memberId, params }) => leaveGuestList(ctx, memberId, params.id)),
];
