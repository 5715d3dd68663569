import { after, DAY } from '@pinfolk/common/time';
import { Op } from 'sequelize';
import { invalid, notFound } from '../errors.js';
import { swapImages } from '../images/images.js';
import { lockActiveMember } from '../members/members.js';
import { presentOwnPromotion } from './presenter.js';

/** Returns the unexpired promotion that matches `where`, with its image, or null. */
export const findActivePromotion = ({ models, clock }, where, transaction) =>
  models.Promotion.findOne({
    where: { ...where, expiresAt: { [Op.gt]: clock.now() } },
    include: { association: 'image', attributes: ['address'] },
    transaction,
  });

/** Deletes the promotions that match `where`, and their images. */
export async function deletePromotions({ models }, where, transaction) {
  const promotions = await models.Promotion.findAll({ where, attributes: ['id', 'imageId'], lock: true, transaction });
  if (promotions.length === 0) return;
  await models.Promotion.destroy({ where: { id: promotions.map(({ id }) => id) }, transaction });
  await models.Image.destroy({ where: { id: promotions.map(({ imageId }) => imageId) }, transaction });
}

/** Throws 404 when `ownerId` has no active promotion. */
export async function readOwnPromotion(ctx, ownerId, transaction) {
  const promotion = await findActivePromotion(ctx, { ownerId }, transaction);
  if (!promotion) throw notFound('You have no promotion running');
  return presentOwnPromotion(ctx, promotion);
}

/**
 * Creates the promotion of `ownerId`, or replaces the content of their active one. `days` counts from now. It is
 * required for a new promotion, and an edit without it keeps `expiresAt`.
 */
export function savePromotion(ctx, ownerId, { days, imageId = null, link = null, placeName = null, ...content }) {
  return ctx.db.transaction(async (transaction) => {
    await lockActiveMember(ctx, ownerId, transaction);
    const current = await findActivePromotion(ctx, { ownerId }, transaction);
    if (!current && !days) throw invalid({ days: 'Choose how long it runs' });
    // An expired promotion keeps its row until the next sweep.
    if (!current) await deletePromotions(ctx, { ownerId }, transaction);

    const imageChange = { ownerId, face: 'promotion', from: [current?.imageId], to: [imageId], field: 'imageId' };
    await swapImages(ctx, imageChange, transaction);

    const expiresAt = days ? after(ctx.clock.now(), days * DAY) : current.expiresAt;
    const promotion = current ?? ctx.models.Promotion.build({ ownerId });
    await promotion.set({ ...content, imageId, link, placeName, expiresAt }).save({ transaction });
    return readOwnPromotion(ctx, ownerId, transaction);
  });
}

/** Ends the promotion of `ownerId`. Does nothing when they have none. */
export function endPromotion(ctx, ownerId) {
  return ctx.db.transaction(async (transaction) => {
    await lockActiveMember(ctx, ownerId, transaction);
    await deletePromotions(ctx, { ownerId }, transaction);
  });
}

export const deleteExpiredPromotions = (ctx) =>
  ctx.db.transaction((transaction) => deletePromotions(ctx, { expiresAt: { [Op.lte]: ctx.clock.now() } }, transaction));
