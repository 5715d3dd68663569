import { CATEGORY_LABELS } from '@pinfolk/common/schemas/promotions';
import { deletePromotions, findActivePromotion } from './promotions.js';

/** @type {import('../features.js').Reportable} */
export const reportablePromotion = {
  async capture(ctx, _reporterId, targetId) {
    const promotion = await findActivePromotion(ctx, { id: targetId });
    if (!promotion) return null;
    const lines = [
      { label: 'Category', text: CATEGORY_LABELS[promotion.category] },
      { label: 'Description', text: promotion.text },
      { label: 'Link', text: promotion.link },
    ];
    return {
      ownerId: promotion.ownerId,
      title: promotion.name,
      lines,
      imageIds: promotion.imageId ? [promotion.imageId] : [],
    };
  },

  remove: (ctx, { targetId }, transaction) => deletePromotions(ctx, { id: targetId }, transaction),
};
