import { mapFace } from '@pinfolk/common/mapFace';
import { getPresenceCell, PRESENCE_TTL_MS } from '@pinfolk/common/presence';
import ngeohash from 'ngeohash';

const GEOHASH_LENGTH = 7;

/** Returns the columns that locate a presence. They hold the cell of `position`, never `position` itself. */
export function getCellColumns(position, isRough) {
  const { lat, lng } = getPresenceCell(position, isRough);
  return { lat, lng, geohash: ngeohash.encode(lat, lng, GEOHASH_LENGTH) };
}

/** Returns the columns that are denormalised from `profile`. */
export function getProfileColumns(profile) {
  const { links = null, ...card } = mapFace(profile);
  return {
    card,
    links,
    isRough: profile.roughPosition,
    visibleUntil: profile.onMapUntil,
    linksUntil: profile.broadcastUntil,
  };
}

/** Returns an SQL condition that holds if the `presences` row named `alias` has not expired at `$now`. */
export const isLiveSql = (alias) => `(
  ${alias}.updated_at > $now::timestamptz - interval '${PRESENCE_TTL_MS} milliseconds'
  and (${alias}.visible_until is null or ${alias}.visible_until > $now))`;
