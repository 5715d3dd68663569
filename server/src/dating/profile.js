import { getAgeError, MIN_DATING_AGE } from '@pinfolk/common/age';
import { ROUGH_CELL_KM, snapToCell } from '@pinfolk/common/geo';
import { DATING_DEFAULTS, datingProfileSchema } from '@pinfolk/common/schemas/dating';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { forbidden, invalid, parseInput } from '../errors.js';
import { readdressImage, swapImages } from '../images/images.js';
import { lockMember } from '../members/members.js';
import { getAge } from './age.js';
import { readDatingFaces } from './faces.js';
import { presentOwnProfile } from './presenter.js';

export const findDatingProfile = ({ models }, memberId, transaction) =>
  models.DatingProfile.findOne({ where: { memberId }, transaction });

/** Throws 403 when the member has no profile. Only an adult can create one, so this is each route's age check. */
export async function requireDatingProfile(ctx, memberId, transaction) {
  const profile = await findDatingProfile(ctx, memberId, transaction);
  if (!profile) throw forbidden('not_dating', `Set up dating first. It is for people aged ${MIN_DATING_AGE} or over.`);
  return profile;
}

/** Returns the member's own profile, or null. */
export async function readOwnProfile(ctx, memberId, transaction) {
  const profile = await findDatingProfile(ctx, memberId, transaction);
  if (!profile) return null;
  const faces = await readDatingFaces(ctx, [memberId], transaction);
  return presentOwnProfile(faces.get(memberId), profile);
}

/** Merges `update` into `stored` (null for a new profile) and returns the column values. Throws 400 if invalid. */
function mergeUpdate(ctx, stored, update) {
  if (stored && update.birthDate && update.birthDate !== stored.birthDate) {
    throw invalid({ birthDate: 'Your date of birth cannot be changed' });
  }
  const merged = parseInput(datingProfileSchema, { ...DATING_DEFAULTS, ...stored?.get(), ...update });
  const { lat, lng } = snapToCell(merged, ROUGH_CELL_KM);
  const hasMoved = lat !== stored?.lat || lng !== stored?.lng;
  const placeName = hasMoved ? (update.placeName ?? null) : merged.placeName;
  const values = { ...merged, lat, lng, placeName, tz: lookUpTimeZone(lat, lng) };

  const ageError = getAgeError(getAge(ctx, values));
  if (ageError) throw invalid({ birthDate: ageError });
  return values;
}

/** Creates the member's profile or applies a partial `update`. Pausing also revokes the photos' URLs. */
export const saveDatingProfile = (ctx, memberId, update) =>
  ctx.db.transaction(async (transaction) => {
    await lockMember(ctx, memberId, transaction);
    const stored = await findDatingProfile(ctx, memberId, transaction);
    const values = mergeUpdate(ctx, stored, update);

    const photoChange = { from: stored?.photoIds ?? [], to: values.photoIds };
    await swapImages(ctx, { ownerId: memberId, face: 'dating', field: 'photoIds', ...photoChange }, transaction);
    if (values.paused && stored?.paused === false) {
      for (const photoId of values.photoIds) await readdressImage(ctx, photoId, transaction);
    }

    const profile = stored ?? ctx.models.DatingProfile.build({ memberId, createdAt: ctx.clock.now() });
    await profile.set(values).save({ transaction });
    return readOwnProfile(ctx, memberId, transaction);
  });

export async function exportDatingProfile(ctx, memberId) {
  const profile = await findDatingProfile(ctx, memberId);
  return { datingProfile: profile && { ...(await readOwnProfile(ctx, memberId)), createdAt: profile.createdAt } };
}

export async function listDeletionNotices(ctx, memberId, transaction) {
  const profile = await findDatingProfile(ctx, memberId, transaction);
  return profile ? [{ code: 'dating_profile', message: 'Your dating profile, likes and matches will be erased.' }] : [];
}
