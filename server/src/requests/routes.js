import { requestSchema, requestsQuery, sourceQuery } from '@pinfolk/common/schemas/chat';
import { route } from '../http/route.js';
import { countInboxItems, listRequests, readRelationship } from './queries.js';
import { respondToRequest } from './responding.js';
import { sendRequest } from './sending.js';

export const routes = [
  route('POST /requests', { body: requestSchema }, (ctx, { memberId, body }) => sendRequest(ctx, memberId, body)),

  route('GET /requests', { query: requestsQuery }, (ctx, { memberId, query }) => listRequests(ctx, memberId, query)),

  route('POST /requests/:id/accept', {}, (ctx, { memberId, params }) =>
    respondToRequest(ctx, memberId, params.id, 'accepted'),
  ),

  route('POST /requests/:id/decline', {}, (ctx, { memberId, params }) =>
    respondToRequest(ctx, memberId, params.id, 'declined'),
  ),

  route('POST /requests/:id/cancel', {}, (ctx, { memberId, params }) =>
    respondToRequest(ctx, memberId, params.id, 'cancelled'),
  ),

  route('GET /relationships/:faceId', { query: sourceQuery }, (ctx, { memberId, params, query }) =>
    readRelationship(ctx, memberId, { faceId: params.faceId, source: query.source }),
  ),

  route('GET /me/inbox-counts', {}, (ctx, { memberId }) => countInboxItems(ctx, memberId)),
];
