import { nearbyQuery } from '@pinfolk/common/schemas/nearby';
import { pageQuery } from '@pinfolk/common/schemas/paging';
import { hideBusinessSchema, promotionSchema } from '@pinfolk/common/schemas/promotions';
import { route } from '../http/route.js';
import { hideBusiness, listHiddenBusinesses, unhideBusiness } from './hiddenBusinesses.js';
import { listNearbyPromotions } from './nearby.js';
import { endPromotion, readOwnPromotion, savePromotion } from './promotions.js';

export const routes = [
  route('GET /nearby/promotions', { query: nearbyQuery }, (ctx, { memberId, query }) =>
    listNearbyPromotions(ctx, memberId, query),
  ),

  route('GET /me/promotion', {}, (ctx, { memberId }) => readOwnPromotion(ctx, memberId)),

  route('PUT /me/promotion', { body: promotionSchema }, (ctx, { memberId, body }) =>
    savePromotion(ctx, memberId, body),
  ),

  route('DELETE /me/promotion', {}, (ctx, { memberId }) => endPromotion(ctx, memberId)),

  route('GET /me/hidden-businesses', { query: pageQuery }, (ctx, { memberId, query }) =>
    listHiddenBusinesses(ctx, memberId, query),
  ),

  route('POST /me/hidden-businesses', { body: hideBusinessSchema }, (ctx, { memberId, body }) =>
    hideBusiness(ctx, memberId, body.promotionId),
  ),

  route('DELETE /me/hidden-businesses/:id', {}, (ctx, { memberId, params }) =>
    unhideBusiness(ctx, memberId, params.id),
  ),
];
