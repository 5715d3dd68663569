import { whereMember } from './filters.js';
import { presentRequestWithoutPeer } from './presenter.js';

export async function exportRequests(ctx, memberId) {
  const requests = await ctx.models.ChatRequest.findAll({ where: whereMember(memberId), order: ['createdAt'] });
  return { requests: requests.map((request) => presentRequestWithoutPeer(ctx, request, memberId)) };
}
