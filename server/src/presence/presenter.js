import { distanceBand, distanceKm } from '@pinfolk/common/geo';

/** Where a pin is, for someone whose own cell is `from`. */
export const presentWhere = (pin, from) => ({
  lat: pin.lat,
  lng: pin.lng,
  distanceBand: distanceBand(distanceKm(from, pin)),
});

/** A person on the map. Their links go at the moment that the broadcast ends, whether or not a sweep has run. */
export function presentPerson(pin, from, now) {
  const person = Object.assign({}, pin.card, presentWhere(pin, from));
  if (pin.linksUntil && new Date(pin.linksUntil) <= now) delete person.links;
  return person;
}
