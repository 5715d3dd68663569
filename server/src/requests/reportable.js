import { decryptText } from '../chat/encryption.js';
import { findPeerFace } from '../chat/peers.js';
import { getReportedName } from '../chat/reportable.js';
import { closeRequests } from './settlement.js';

/** @type {import('../features.js').Reportable} */
export const reportableRequest = {
  // Accepts any status: the recipient can report a request after declining it or blocking its sender.
  async capture(ctx, reporterId, id) {
    const request = await ctx.models.ChatRequest.findOne({ where: { id, toId: reporterId } });
    if (!request) return null;
    const face = await findPeerFace(ctx, { peerId: request.fromId, source: request.source });
    return {
      ownerId: request.fromId,
      title: `Request from ${getReportedName(face)}`,
      lines: [{ label: 'Note', text: decryptText(ctx, request.note) }],
      imageIds: [],
    };
  },

  // The row remains, because deleting a declined request would reset its sender's cooldown.
  async remove(ctx, { targetId }, transaction) {
    const where = { id: targetId };
    await closeRequests(ctx, { where, status: 'cancelled' }, transaction);
    await ctx.models.ChatRequest.update({ note: null }, { where, transaction });
  },
};
