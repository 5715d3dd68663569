import { snapToCell } from '@pinfolk/common/geo';
import { getPresenceCell } from '@pinfolk/common/presence';
import { createContext, use, useState } from 'react';
import { useFix } from '../../hooks/useFix';
import { useMe } from '../../hooks/useMe';
import { useQuietPlaces } from '../../hooks/useQuietPlaces';
import { useStored } from '../../hooks/useStored';
import { findQuietPlace } from '../../utils/quietPlaces';

/** @typedef {import('@pinfolk/common/geo').Position} Position */

/**
 * @typedef {object} LocationState
 * @property {'starting' | 'undetermined' | 'denied' | 'finding' | 'found'} status
 * @property {boolean} needsPermission `status` is 'undetermined' or 'denied'.
 * @property {Position} [cell] The position to send in requests: the cell of `place` if set, otherwise `ownCell`.
 * @property {Position} [ownCell] The member's 100 m cell, or their 1 km cell if `isRough`.
 * @property {Position} [pinCell] `ownCell`, while it may be published as the member's presence.
 * @property {Position} [fix] The raw device position, for rendering only. It must never be sent in a request.
 * @property {boolean} isPresenceSuppressed Permission is missing, or the member is in a quiet place.
 * @property {boolean} isRough The member chose rough position, or is in a quiet place.
 * @property {boolean} isApproximate The system permission is limited to approximate location.
 * @property {import('../../utils/quietPlaces').QuietPlace} [quietPlace] The quiet place that covers `fix`.
 * @property {Position & { name: string }} [place] The searched place.
 * @property {(place?: Position & { name: string }) => unknown} showPlace Sets or clears `place`.
 * @property {() => Promise<void>} requestPermission Shows the system prompt, or opens the system settings.
 */

const LocationContext = createContext(null);

const lacksPermission = (status) => status === 'undetermined' || status === 'denied';

function getStatus(permission, fix) {
  if (!permission) return 'starting';
  if (lacksPermission(permission)) return permission;
  return fix ? 'found' : 'finding';
}

/** Without permission the searched place is persisted. Otherwise it lasts until `status` changes, as on a first fix. */
function useSearchedPlace(status) {
  const [storedPlace, storePlace] = useStored('searchedPlace', null);
  const [search, setSearch] = useState();
  if (search && search.status !== status) setSearch(undefined);

  if (lacksPermission(status)) {
    return { place: storedPlace ?? undefined, showPlace: (place) => storePlace(place ?? null) };
  }
  return { place: search?.place, showPlace: (place) => setSearch({ place, status }) };
}

export function LocationProvider({ children }) {
  const { onMap, roughPosition } = useMe();
  const { quietPlaces } = useQuietPlaces();
  const { requestPermission, ...reading } = useFix();
  // A fix is ignored until it can be checked against the quiet places.
  const { permission, fix, isFresh } = quietPlaces ? reading : {};
  const status = getStatus(permission, fix);
  const { place, showPlace } = useSearchedPlace(status);

  const quietPlace = fix && findQuietPlace(quietPlaces, fix);
  const isRough = roughPosition || Boolean(quietPlace);
  const ownCell = fix && getPresenceCell(fix, isRough);

  const locationState = {
    status,
    needsPermission: lacksPermission(status),
    cell: place ? snapToCell(place) : ownCell,
    ownCell,
    pinCell: onMap && isFresh && !quietPlace ? ownCell : undefined,
    fix,
    isPresenceSuppressed: lacksPermission(status) || Boolean(quietPlace),
    isRough,
    isApproximate: permission === 'approximate',
    quietPlace,
    place,
    showPlace,
    requestPermission,
  };

  return <LocationContext value={locationState}>{children}</LocationContext>;
}

/** @returns {LocationState} */
export const useLocation = () => use(LocationContext);
