import { announcementSchema, attendeesQuery } from '@pinfolk/common/schemas/dashboard';
import { pageQuery } from '@pinfolk/common/schemas/paging';
import { route } from '../http/route.js';
import { listAnnouncements, sendAnnouncement } from './announcements.js';
import { sendAttendeeCsv } from './attendeeCsv.js';
import { listAttendees } from './attendees.js';
import { readStats } from './stats.js';

export const routes = [
  route('GET /events/:id/stats', {}, (ctx, { memberId, params }) => readStats(ctx, memberId, params.id)),

  route('GET /events/:id/attendees', { query: attendeesQuery }, (ctx, { memberId, params, query }) =>
    listAttendees(ctx, memberId, params.id, query),
  ),

  route('GET /events/:id/attendees.csv', {}, (ctx, { memberId, params, response }) =>
    sendAttendeeCsv(ctx, memberId, params.id, response),
  ),

  route('GET /events/:id/announcements', { query: pageQuery }, (ctx, { memberId, params, query }) =>
    listAnnouncements(ctx, memberId, params.id, query.cursor),
  ),

  route('POST /events/:id/announcements', { body: announcementSchema }, (ctx, { memberId, params, body }) =>
    sendAnnouncement(ctx, memberId, params.id, body.text),
  ),
];
