import { distanceKm, snapToCell } from '@pinfolk/common/geo';

/**
 * Somewhere that a member never appears on the map: a name, and the centre of one block of a fixed grid.
 * @typedef {{ name: string, lat: number, lng: number }} QuietPlace
 */

const BLOCK_KM = 0.5;

// Centre to centre, this takes in the ring of blocks around one, so a home at a block's edge is still well inside.
const NEIGHBOUR_KM = 0.9;

export const blockOf = (position) => snapToCell(position, BLOCK_KM);

/**
 * The quiet place that covers a position, if any. It depends on whole blocks alone, so someone who watches where a pin
 * vanishes learns nothing of where in its block the place is.
 * @param {QuietPlace[]} places
 */
export const quietPlaceAt = (places, position) =>
  places.find((place) => distanceKm(place, blockOf(position)) <= NEIGHBOUR_KM);
