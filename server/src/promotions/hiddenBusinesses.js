import { findNewestFirstPage } from '../db/paging.js';
import { conflict, notFound } from '../errors.js';
import { presentHiddenBusiness } from './presenter.js';
import { findActivePromotion } from './promotions.js';

/** Hides `promotionId` and its owner's later promotions from `memberId`. Hiding again returns the same entry. */
export async function hideBusiness(ctx, memberId, promotionId) {
  const promotion = await findActivePromotion(ctx, { id: promotionId });
  if (!promotion) throw notFound('This promotion has ended');
  const { ownerId, name, category } = promotion;
  if (ownerId === memberId) throw conflict('own_promotion', 'This is your own promotion');

  const [entry] = await ctx.models.HiddenBusiness.findCreateFind({
    where: { memberId, ownerId },
    defaults: { name, category, createdAt: ctx.clock.now() },
  });
  return presentHiddenBusiness(entry);
}

/** Throws 404 unless `id` is an entry in the hidden list of `memberId`. */
export async function unhideBusiness({ models }, memberId, id) {
  const deletedCount = await models.HiddenBusiness.destroy({ where: { id, memberId } });
  if (deletedCount === 0) throw notFound();
}

/** Returns one page of the businesses that `memberId` has hidden, newest first. */
export async function listHiddenBusinesses({ models }, memberId, { cursor }) {
  const { rows, next } = await findNewestFirstPage(models.HiddenBusiness, { where: { memberId }, cursor });
  return { items: rows.map(presentHiddenBusiness), next };
}
