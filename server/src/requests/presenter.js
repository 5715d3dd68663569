import { decryptText } from '../chat/encryption.js';
import { attachPeers } from '../chat/peers.js';

/** Carries no face, because a declined, cancelled or expired request is not a ground for seeing anyone. */
export const presentRequestStatus = ({ id, source, status, toId }, viewerId) => ({
  id,
  source,
  status,
  incoming: toId === viewerId,
});

export const presentRequestWithoutPeer = (ctx, request, viewerId) => ({
  ...presentRequestStatus(request, viewerId),
  note: decryptText(ctx, request.note),
  createdAt: request.createdAt,
  expiresAt: request.expiresAt,
});

/** Presents pending or accepted requests with the other member's face. Drops those whose face was deleted. */
export async function presentRequests(ctx, requests, viewerId, transaction) {
  const rows = requests.map((request) => ({
    request,
    source: request.source,
    peerId: request.toId === viewerId ? request.fromId : request.toId,
  }));
  const rowsWithPeers = await attachPeers(ctx, rows, transaction);
  return rowsWithPeers.map(({ request, peer }) => ({ ...presentRequestWithoutPeer(ctx, request, viewerId), peer }));
}
