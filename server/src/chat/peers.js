import { readDatingFaces } from '../dating/faces.js';
import { presentRevealedFace } from './presenter.js';

async function readMembersById({ models }, ids, transaction) {
  const members = await models.Member.scope('withProfile').findAll({ where: { id: ids }, transaction });
  return new Map(members.map((member) => [member.id, member]));
}

/**
 * Adds `peer` to each row: the face of `peerId` that matches the row's `source`. Drops rows whose face was deleted.
 * @param {{ peerId: string, source: 'map' | 'dating', peerReveal?: object }[]} rows
 */
export async function attachPeers(ctx, rows, transaction) {
  const getPeerIds = (source) => rows.filter((row) => row.source === source).map((row) => row.peerId);
  const mapIds = getPeerIds('map');
  const datingIds = getPeerIds('dating');
  const members = mapIds.length > 0 ? await readMembersById(ctx, mapIds, transaction) : new Map();
  const datingFaces = datingIds.length > 0 ? await readDatingFaces(ctx, datingIds, transaction) : new Map();

  function getFace({ source, peerId, peerReveal }) {
    if (source === 'dating') return datingFaces.get(peerId);
    return members.has(peerId) ? presentRevealedFace(ctx, members.get(peerId), peerReveal) : undefined;
  }
  return rows.map((row) => ({ ...row, peer: getFace(row) })).filter((row) => row.peer);
}

/** Returns the `peer` that `attachPeers` adds to one row, or undefined when that face was deleted. */
export async function findPeerFace(ctx, row) {
  const [rowWithPeer] = await attachPeers(ctx, [row]);
  return rowWithPeer?.peer;
}
