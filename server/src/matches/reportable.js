import { getAge } from '../dating/age.js';
import { findProfileOwnerId } from '../dating/faces.js';
import { deleteDatingProfile } from './deletion.js';

/** @type {import('../features.js').Reportable} */
export const reportableCard = {
  async capture(ctx, _reporterId, targetId) {
    const profile = await ctx.models.DatingProfile.findByPk(targetId);
    if (!profile) return null;
    return {
      ownerId: profile.memberId,
      title: `${profile.name}, ${getAge(ctx, profile)}`,
      lines: [{ label: 'Bio', text: profile.bio }],
      imageIds: profile.photoIds,
    };
  },

  async remove(ctx, { targetId }, transaction) {
    // Looked up by `targetId`: the owner may since have created a new profile that nobody reported.
    const ownerId = await findProfileOwnerId(ctx, targetId, transaction);
    if (ownerId) await deleteDatingProfile(ctx, ownerId, transaction);
  },
};
