import { ROUGH_CELL_KM, snapToCell } from '@pinfolk/common/geo';
import { createContext, use, useState } from 'react';
import { useFix } from '../../hooks/useFix';
import { useMe } from '../../hooks/useMe';
import { useQuietPlaces } from '../../hooks/useQuietPlaces';
import { useStored } from '../../hooks/useStored';
import { quietPlaceAt } from '../../utils/quietPlaces';

/** @typedef {import('@pinfolk/common/geo').Position} Position */

/**
 * @typedef {object} Whereabouts
 * @property {'starting' | 'undetermined' | 'denied' | 'finding' | 'found'} status
 * @property {Position} [cell] The only position that a request may carry: the searched place, or else `ownCell`.
 * @property {Position} [ownCell] The member's 100 m cell, or their 1 km cell under rough position or in a quiet place.
 * @property {Position} [pinCell] `ownCell`, while it may be published as their pin.
 * @property {Position} [fix] The phone's own reading. It is for drawing, and never leaves the phone.
 * @property {boolean} approximate The phone gives only its approximate position.
 * @property {import('../../utils/quietPlaces').QuietPlace} [quietPlace] The one that the member is in.
 * @property {Position & { name: string }} [place] The searched place.
 * @property {(place?: Position & { name: string }) => unknown} showPlace With none, goes back to the member.
 * @property {() => Promise<void>} requestPermission Asks, or opens the phone's settings once it will no longer ask.
 */

const LocationContext = createContext(null);

function statusOf(permission, fix) {
  if (!permission) return 'starting';
  if (permission === 'undetermined' || permission === 'denied') return permission;
  return fix ? 'found' : 'finding';
}

/** A place searched for want of permission is remembered. One searched while waiting gives way to the first fix. */
function useSearchedPlace(status) {
  const [remembered, remember] = useStored('searchedPlace', null);
  const [passing, setPassing] = useState();
  if (passing && passing.status !== status) setPassing(undefined);

  if (status === 'undetermined' || status === 'denied') {
    return { place: remembered ?? undefined, showPlace: (place) => remember(place ?? null) };
  }
  return { place: passing?.place, showPlace: (place) => setPassing({ place, status }) };
}

export function LocationProvider({ children }) {
  const { onMap, roughPosition } = useMe();
  const { places } = useQuietPlaces();
  const { requestPermission, ...reading } = useFix();
  // No position is used until it can be checked against the quiet places.
  const { permission, fix, fresh } = places ? reading : {};
  const status = statusOf(permission, fix);
  const { place, showPlace } = useSearchedPlace(status);

  const quietPlace = fix && quietPlaceAt(places, fix);
  // The rough cell comes from the fine one, as on the server, so that the two agree at a cell's edge.
  const ownCell = fix && (roughPosition || quietPlace ? snapToCell(snapToCell(fix), ROUGH_CELL_KM) : snapToCell(fix));

  const whereabouts = {
    status,
    cell: place ? snapToCell(place) : ownCell,
    ownCell,
    pinCell: onMap && fresh && !quietPlace ? ownCell : undefined,
    fix,
    approximate: permission === 'approximate',
    quietPlace,
    place,
    showPlace,
    requestPermission,
  };

  return <LocationContext value={whereabouts}>{children}</LocationContext>;
}

/** @returns {Whereabouts} */
export const useLocation = () => use(LocationContext);
