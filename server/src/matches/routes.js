import { swipeSchema } from '@pinfolk/common/schemas/dating';
import { route } from '../http/route.js';
import { deleteDatingProfile } from './deletion.js';
import { listUnseenMatches, markMatchSeen, unmatchPair } from './matches.js';
import { saveSwipe, undoPass } from './swipes.js';

export const routes = [
  route('POST /dating/swipes', { body: swipeSchema }, (ctx, { memberId, body }) => saveSwipe(ctx, memberId, body)),

  route('DELETE /dating/swipes/:toId', {}, (ctx, { memberId, params }) => undoPass(ctx, memberId, params.toId)),

  route('GET /me/unseen-matches', {}, (ctx, { memberId }) => listUnseenMatches(ctx, memberId)),

  route('POST /dating/matches/:conversationId/seen', {}, (ctx, { memberId, params }) =>
    markMatchSeen(ctx, memberId, params.conversationId),
  ),

  route('DELETE /dating/matches/:conversationId', {}, (ctx, { memberId, params }) =>
    unmatchPair(ctx, memberId, params.conversationId),
  ),

  route('DELETE /dating/profile', {}, (ctx, { memberId }) =>
    ctx.db.transaction((transaction) => deleteDatingProfile(ctx, memberId, transaction)),
  ),
];
