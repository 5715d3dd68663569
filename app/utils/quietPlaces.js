import { distanceKm, snapToCell } from '@pinfolk/common/geo';

/**
 * An area in which presence is never published. `lat` and `lng` are the centre of one block of a fixed grid.
 * @typedef {{ name: string, lat: number, lng: number }} QuietPlace
 */

const BLOCK_SIZE_KM = 0.5;

// Centre to centre. It includes the adjacent blocks, so a home at the edge of its block still has a margin.
const MAX_BLOCK_DISTANCE_KM = 0.9;

export const snapToBlock = (position) => snapToCell(position, BLOCK_SIZE_KM);

/**
 * Returns the quiet place that covers `position`, if any. The result depends on whole blocks only, so the boundary at
 * which a pin disappears reveals nothing about where in its block the place is.
 * @param {QuietPlace[]} quietPlaces
 */
export const findQuietPlace = (quietPlaces, position) =>
  quietPlaces.find((quietPlace) => distanceKm(quietPlace, snapToBlock(position)) <= MAX_BLOCK_DISTANCE_KM);
