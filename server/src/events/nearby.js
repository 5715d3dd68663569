import { chordLength, snapToCell } from '@pinfolk/common/geo';
import { LIMITS } from '@pinfolk/common/limits';
import { findListRows, LIST_COLUMNS, readListSeats } from './listRows.js';
import { presentListedEvent } from './presenter.js';

// The radius is applied after the limit: inside the subquery it makes the planner sort every event in range instead of
// reading the index in distance order. The extra row determines `more`.
const FIND_NEAREST = `
  select ${LIST_COLUMNS} from (
    select *, point <-> unit_vector($lat, $lng) as chord
    from events
    where status = 'published' and end_at > $now
    order by chord
    limit ${LIMITS.pinsPerLayer + 1}
  ) events
  where chord <= $maxChord
  order by chord, start_at, id`;

/** Returns the published events within `radiusKm` that have not ended, nearest first. */
export async function listNearbyEvents(ctx, { lat, lng, radiusKm }) {
  const origin = snapToCell({ lat, lng });
  const fetchedRows = await findListRows(ctx, FIND_NEAREST, {
    ...origin,
    maxChord: chordLength(radiusKm),
    now: ctx.clock.now(),
  });
  const rows = fetchedRows.slice(0, LIMITS.pinsPerLayer);
  const seats = await readListSeats(ctx, rows);
  return {
    items: rows.map((row) => presentListedEvent(ctx, row, { seats, origin })),
    more: fetchedRows.length > rows.length,
  };
}
