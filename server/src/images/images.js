import { randomUUID } from 'node:crypto';
import { before, DAY } from '@pinfolk/common/time';
import { Op } from 'sequelize';
import { invalid, notFound } from '../errors.js';
import { presentImage } from './presenter.js';
import { reencode } from './reencode.js';

export async function storeImage(ctx, ownerId, upload) {
  const image = await ctx.models.Image.create(
    { ownerId, address: randomUUID(), bytes: await reencode(upload), createdAt: ctx.clock.now() },
    { returning: false },
  );
  return presentImage(ctx, image);
}

export async function readImage({ models }, address) {
  const image = await models.Image.unscoped().findOne({ where: { address }, attributes: ['bytes'], raw: true });
  if (!image) throw notFound();
  return image.bytes;
}

/**
 * Changes the images of one thing, deleting those that it drops. An upload serves one thing only, ever, so no image
 * can tie two of a member's faces together.
 * @param {object} change
 * @param {string} change.ownerId
 * @param {'map' | 'dating' | 'promotion'} change.face
 * @param {(string | null)[]} change.from The ids that it has now.
 * @param {(string | null)[]} change.to The ids that it should have.
 * @param {string} [change.field] The field to blame for an image that cannot be used.
 */
export async function swapImages({ models }, { ownerId, face, from, to, field }, transaction) {
  const added = to.filter((id) => id && !from.includes(id));
  const dropped = from.filter((id) => id && !to.includes(id));
  if (added.length > 0) {
    const [claimed] = await models.Image.update({ face }, { where: { id: added, ownerId, face: null }, transaction });
    if (claimed < added.length) throw invalid({ [field]: 'That photo cannot be used here. Please add it again.' });
  }
  if (dropped.length > 0) await models.Image.destroy({ where: { id: dropped }, transaction });
}

/** Kills an image's address, so that whoever was shown it can no longer load it. */
export async function readdressImage({ models }, id, transaction) {
  await models.Image.update({ address: randomUUID() }, { where: { id }, transaction });
}

export const discardUnusedImages = ({ models, clock }) =>
  models.Image.destroy({ where: { face: null, createdAt: { [Op.lt]: before(clock.now(), DAY) } } });

export async function exportImages(ctx, ownerId) {
  const owned = await ctx.models.Image.findAll({ where: { ownerId } });
  return { images: owned.map((image) => presentImage(ctx, image)) };
}
