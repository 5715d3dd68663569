import { presentHiddenBusiness, presentOwnPromotion } from './presenter.js';
import { deletePromotions, findActivePromotion } from './promotions.js';

export async function exportPromotionData(ctx, memberId) {
  const promotion = await findActivePromotion(ctx, { ownerId: memberId });
  const hiddenBusinesses = await ctx.models.HiddenBusiness.findAll({ where: { memberId }, order: ['createdAt'] });
  return {
    promotion: promotion && presentOwnPromotion(ctx, promotion),
    hiddenBusinesses: hiddenBusinesses.map(presentHiddenBusiness),
  };
}

/** @returns {Promise<import('../features.js').DeletionNotice[]>} */
export async function listDeletionNotices(ctx, ownerId, transaction) {
  const promotion = await findActivePromotion(ctx, { ownerId }, transaction);
  return promotion ? [{ code: 'promotion', message: `Your promotion for ${promotion.name} will end.` }] : [];
}

export const deleteOwnPromotion = (ctx, ownerId, transaction) => deletePromotions(ctx, { ownerId }, transaction);
