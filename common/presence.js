import { ROUGH_CELL_KM, snapToCell } from './geo.js';
import { MINUTE } from './time.js';

/** The time to live of a presence after its last update, on the server and in the app's offline cache. */
export const PRESENCE_TTL_MS = 15 * MINUTE;

/**
 * Returns the cell that represents a member's `position`: 100 m wide, or 1 km wide if `isRough`. The rough cell derives
 * from the fine cell, so the result is the same whether the input is a raw fix or an already snapped position.
 */
export function getPresenceCell(position, isRough) {
  const fineCell = snapToCell(position);
  return isRough ? snapToCell(fineCell, ROUGH_CELL_KM) : fineCell;
}
