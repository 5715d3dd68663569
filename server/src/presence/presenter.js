import { distanceBand, distanceKm } from '@pinfolk/common/geo';

export const presentPosition = (presence, viewerCell) => ({
  lat: presence.lat,
  lng: presence.lng,
  distanceBand: distanceBand(distanceKm(viewerCell, presence)),
});

/** Omits `links` from the moment that `linksUntil` passes, whether or not a sweep has updated the card. */
export function presentPerson(presence, viewerCell, now) {
  const person = Object.assign({}, presence.card, presentPosition(presence, viewerCell));
  if (presence.linksUntil && new Date(presence.linksUntil) <= now) delete person.links;
  return person;
}
