import { PLACE_LIMITS } from '@pinfolk/common/schemas/places';
import { conflict, notFound } from '../errors.js';
import { lockMember } from '../members/members.js';
import { presentSavedPlace } from './presenter.js';

/**
 * Stores a pin that only `ownerId` can find. Saving the same pin again returns the stored one.
 * Throws 409 when the member already has PLACE_LIMITS.savedPlaces.
 */
export function savePlace(ctx, ownerId, { name, lat, lng }) {
  const { db, models, clock } = ctx;
  return db.transaction(async (transaction) => {
    await lockMember(ctx, ownerId, transaction);
    const fields = { ownerId, name: name.normalize(), lat, lng };
    const existing = await models.SavedPlace.findOne({ where: fields, transaction });
    if (existing) return presentSavedPlace(existing);

    const savedCount = await models.SavedPlace.count({ where: { ownerId }, transaction });
    if (savedCount >= PLACE_LIMITS.savedPlaces) {
      throw conflict('too_many_places', `You can keep ${PLACE_LIMITS.savedPlaces} pins. Remove one to add another.`);
    }
    return presentSavedPlace(await models.SavedPlace.create({ ...fields, savedAt: clock.now() }, { transaction }));
  });
}

/** Throws 404 unless `id` is a saved place of `ownerId`. */
export async function deleteSavedPlace({ models }, ownerId, id) {
  const deletedCount = await models.SavedPlace.destroy({ where: { id, ownerId } });
  if (deletedCount === 0) throw notFound();
}

export async function exportSavedPlaces({ models }, ownerId) {
  const places = await models.SavedPlace.findAll({ where: { ownerId }, order: ['savedAt'] });
  return { savedPlaces: places.map(({ name, lat, lng, savedAt }) => ({ name, lat, lng, savedAt })) };
}
