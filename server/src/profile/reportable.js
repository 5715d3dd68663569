import { presentMapFace } from '../members/presenter.js';
import { applyProfileChange } from './profile.js';

/** @type {import('../features.js').Reportable} */
export const reportablePerson = {
  async capture(ctx, _reporterId, targetId) {
    const member = await ctx.models.Member.scope('withProfile').findByPk(targetId);
    if (!member) return null;
    const { handle, displayName, bio, photoUrl, links = [] } = presentMapFace(ctx, member);
    const lines = [
      { label: 'Name', text: displayName },
      { label: 'Bio', text: bio },
      ...links.map(({ url }) => ({ label: 'Link', text: url })),
    ];
    return {
      ownerId: member.id,
      title: handle,
      lines,
      imageIds: photoUrl ? [member.photoId] : [],
    };
  },

  async remove(ctx, { ownerId }, transaction) {
    await applyProfileChange(ctx, ownerId, { displayName: null, bio: null, photoId: null, links: [] }, transaction);
  },
};
