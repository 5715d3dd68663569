import { promisify } from 'node:util';
import { guestSearchQuery, scanSchema, syncSchema, undoSchema } from '@pinfolk/common/schemas/door';
import { pageQuery } from '@pinfolk/common/schemas/paging';
import compression from 'compression';
import { route } from '../http/route.js';
import { checkInTicket, syncScans, undoCheckIn } from './checkIns.js';
import { listConflicts } from './conflicts.js';
import { readDoorCounts } from './counts.js';
import { readDoorList } from './doorList.js';
import { searchGuests } from './guests.js';
import { sendInvitationPage } from './invitationPage.js';
import { acceptInvitation, createInvitation, readInvitation } from './invitations.js';
import { listStaff, listStaffedEvents, removeStaff } from './staff.js';

const enableCompression = promisify(compression());

export const routes = [
  route('POST /events/:id/check-ins', { body: scanSchema }, (ctx, { memberId, params, body }) =>
    checkInTicket(ctx, memberId, params.id, body),
  ),

  route('POST /events/:id/check-ins/sync', { body: syncSchema }, (ctx, { memberId, params, body }) =>
    syncScans(ctx, memberId, params.id, body.scans),
  ),

  route('POST /events/:id/check-ins/undo', { body: undoSchema }, (ctx, { memberId, params, body }) =>
    undoCheckIn(ctx, memberId, params.id, body.code),
  ),

  route('GET /events/:id/door-list', {}, async (ctx, { memberId, params, request, response }) => {
    await enableCompression(request, response);
    return readDoorList(ctx, memberId, params.id);
  }),

  route('GET /events/:id/door-counts', {}, (ctx, { memberId, params }) => readDoorCounts(ctx, memberId, params.id)),

  route('GET /events/:id/door-guests', { query: guestSearchQuery }, (ctx, { memberId, params, query }) =>
    searchGuests(ctx, memberId, params.id, query.q),
  ),

  route('GET /events/:id/conflicts', { query: pageQuery }, (ctx, { memberId, params, query }) =>
    listConflicts(ctx, memberId, params.id, query.cursor),
  ),

  route('GET /events/:id/staff', {}, (ctx, { memberId, params }) => listStaff(ctx, memberId, params.id)),

  route('POST /events/:id/staff/invitations', {}, (ctx, { memberId, params }) =>
    createInvitation(ctx, memberId, params.id),
  ),

  route('DELETE /events/:id/staff/:staffId', {}, (ctx, { memberId, params }) =>
    removeStaff(ctx, memberId, params.id, params.staffId),
  ),

  route('GET /door-invitations/:token', {}, (ctx, { memberId, params }) => readInvitation(ctx, memberId, params.token)),

  route('POST /door-invitations/:token/accept', {}, (ctx, { memberId, params }) =>
    acceptInvitation(ctx, memberId, params.token),
  ),

  route('GET /me/staffed-events', { query: pageQuery }, (ctx, { memberId, query }) =>
    listStaffedEvents(ctx, memberId, query.cursor),
  ),

  route('GET /door/:token', { public: true }, (ctx, { params, response }) =>
    sendInvitationPage(response, params.token),
  ),
];
