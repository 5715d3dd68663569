import { FINE_CELL_KM, ROUGH_CELL_KM, snapToCell } from '@pinfolk/common/geo';
import { mapFace } from '@pinfolk/common/mapFace';
import { PIN_LIFETIME } from '@pinfolk/common/presence';
import ngeohash from 'ngeohash';

const GEOHASH_LENGTH = 7;

/** The columns that say where a pin is. They hold its cell, and never the position itself. */
export function cellColumns(position, rough) {
  const { lat, lng } = snapToCell(position, rough ? ROUGH_CELL_KM : FINE_CELL_KM);
  return { lat, lng, geohash: ngeohash.encode(lat, lng, GEOHASH_LENGTH) };
}

/** The columns that a pin copies from its member's profile. */
export const profileColumns = (me) => ({
  card: mapFace(me),
  rough: me.roughPosition,
  visibleUntil: me.onMapUntil,
  linksUntil: me.broadcastUntil,
});

/** An SQL condition: the pin with this alias has not lapsed at `$now`. */
export const isLiveSql = (pin) => `(
  ${pin}.updated_at > $now::timestamptz - interval '${PIN_LIFETIME} milliseconds'
  and (${pin}.visible_until is null or ${pin}.visible_until > $now))`;
