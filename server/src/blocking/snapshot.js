import { getFaceName, getFacePhotoUrl } from '@pinfolk/common/faces';
import { findVisibleFace } from '../people/people.js';

async function findAnonymousFace({ models }, { personId, source }) {
  if (source === 'dating') return { name: 'Dating profile' };
  return models.Member.findByPk(personId, { attributes: ['handle'], raw: true });
}

/**
 * Returns what the blocked list shows of a face, or null when `personId` does not exist. Blocking needs no ground, so
 * without one the snapshot is anonymous: otherwise a block would be a way to read a hidden profile.
 * @param {{ viewerId: string, personId: string, source: 'map' | 'dating' }} target
 */
export async function takeFaceSnapshot(ctx, target) {
  const face = (await findVisibleFace(ctx, target)) ?? (await findAnonymousFace(ctx, target));
  return face && { name: getFaceName(face), handle: face.handle, photoUrl: getFacePhotoUrl(face) };
}
