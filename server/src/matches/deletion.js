import { deleteMemberConversations } from '../chat/conversations.js';
import { findDatingProfile } from '../dating/profile.js';
import { swapImages } from '../images/images.js';
import { lockMember } from '../members/members.js';
import { deleteMemberRequests } from '../requests/settlement.js';

/** Deletes the member's dating profile, if any, with its photos, swipes, requests and conversations. */
export async function deleteDatingProfile(ctx, memberId, transaction) {
  await lockMember(ctx, memberId, transaction);
  const profile = await findDatingProfile(ctx, memberId, transaction);
  if (!profile) return;
  await deleteMemberRequests(ctx, memberId, 'dating', transaction);
  await deleteMemberConversations(ctx, memberId, 'dating', transaction);
  await swapImages(ctx, { ownerId: memberId, face: 'dating', from: profile.photoIds, to: [] }, transaction);
  await profile.destroy({ transaction });
}
