import { pageQuery } from '@pinfolk/common/schemas/paging';
import { reportSchema, suspendSchema, suspensionsQuery } from '@pinfolk/common/schemas/reports';
import { DAY } from '@pinfolk/common/time';
import { route } from '../http/route.js';
import { listActions } from './auditLog.js';
import { decideReport } from './decisions.js';
import { requireModerator } from './moderators.js';
import { listReports, readReport } from './queue.js';
import { createReport } from './reports.js';
import { liftSuspension, listSuspensions, readOwnSuspension } from './suspensions.js';

const REPORT_LIMIT = {
  name: 'reports',
  count: 50,
  per: DAY,
  message: 'You can send 50 reports a day. Try again tomorrow.',
};

const restrictToModerators = ({ handle, ...definition }) => ({
  ...definition,
  async handle(ctx, call) {
    await requireModerator(ctx, call.memberId);
    return handle(ctx, call);
  },
});

const moderatorRoutes = [
  route('GET /moderation/reports', { query: pageQuery }, (ctx, { memberId, query }) =>
    listReports(ctx, memberId, query),
  ),

  route('GET /moderation/reports/:id', {}, (ctx, { memberId, params }) => readReport(ctx, memberId, params.id)),

  route('POST /moderation/reports/:id/dismiss', {}, (ctx, { memberId, params }) =>
    decideReport(ctx, memberId, params.id, ['dismiss']),
  ),

  route('POST /moderation/reports/:id/remove', {}, (ctx, { memberId, params }) =>
    decideReport(ctx, memberId, params.id, ['remove']),
  ),

  route('POST /moderation/reports/:id/suspend', { body: suspendSchema }, (ctx, { memberId, params, body }) =>
    decideReport(ctx, memberId, params.id, body.removeContent ? ['remove', 'suspend'] : ['suspend']),
  ),

  route('GET /moderation/suspensions', { query: suspensionsQuery }, (ctx, { query }) => listSuspensions(ctx, query)),

  route('POST /moderation/suspensions/:id/restore', {}, (ctx, { memberId, params }) =>
    liftSuspension(ctx, memberId, params.id),
  ),

  route('GET /moderation/actions', { query: pageQuery }, (ctx, { memberId, query }) =>
    listActions(ctx, memberId, query),
  ),
];

export const routes = [
  route('POST /reports', { limit: REPORT_LIMIT, body: reportSchema }, (ctx, { memberId, body }) =>
    createReport(ctx, memberId, body),
  ),

  route('GET /me/suspension', { whileSuspended: true }, (ctx, { memberId }) => readOwnSuspension(ctx, memberId)),

  ...moderatorRoutes.map(restrictToModerators),
];
