import { RADII_KM } from '@pinfolk/common/geo';
import { LIMITS } from '@pinfolk/common/limits';
import { LAYERS } from './layers';

/**
 * A line of status over the map, with an optional next step.
 * @typedef {{ icon: string, text: string, action?: object }} MapNotice `action` holds Button props.
 */

/**
 * Returns the reason why the People layer is unavailable, or null if it is available.
 * @param {import('../../components/contexts/LocationContext').LocationState} location
 * @returns {MapNotice | null}
 */
export function getPeopleNotice(location, { isVisible, goVisible }) {
  const { status, needsPermission, place, quietPlace, requestPermission, showPlace } = location;

  if (needsPermission) {
    const action = { label: 'Turn on', onPress: requestPermission };
    return { icon: 'navigate', text: 'Location is off. You see nobody, and nobody sees you.', action };
  }
  if (status === 'finding') return { icon: 'navigate', text: 'Finding you…' };
  if (place) {
    const action = { label: 'Back to me', onPress: () => showPlace() };
    return { icon: 'people', text: 'People show only around you.', action };
  }
  if (quietPlace)
    return { icon: 'home', text: `Quiet place: ${quietPlace.name}. You see nobody, and nobody sees you.` };
  if (!isVisible) {
    const action = { label: 'Go visible', onPress: goVisible, sends: true };
    return { icon: 'eye-off', text: 'You see people only while they can see you.', action };
  }
  return null;
}

/**
 * Returns the reason why there are no items, with an action that widens the radius where possible.
 * @returns {MapNotice}
 */
export function getEmptyNotice({ activeLayers }, { radiusKm, setRadiusKm }) {
  if (activeLayers.length === 0) return { icon: 'layers', text: 'Switch on a layer to see more' };
  const widerRadiusKm = RADII_KM.find((candidate) => candidate > radiusKm);
  const layerNames = activeLayers.map((layer) => LAYERS[layer].plural);
  const subject = layerNames.length === Object.keys(LAYERS).length ? 'Nothing' : `No ${layerNames.join(' or ')}`;
  return {
    icon: 'telescope',
    text: `${subject} within ${radiusKm}\u00A0km`,
    action: widerRadiusKm && {
      label: `Try ${widerRadiusKm} km`,
      kind: 'soft',
      onPress: () => setRadiusKm(widerRadiusKm),
    },
  };
}

/** @returns {MapNotice} */
export const getErrorNotice = ({ refetch }) => ({
  icon: 'alert-circle',
  text: 'The map could not be refreshed.',
  action: { label: 'Try again', onPress: refetch },
});

/** @returns {MapNotice} */
export function getTruncationNotice({ truncatedLayers }) {
  const counts = truncatedLayers.map((layer) => `${LIMITS.pinsPerLayer} ${LAYERS[layer].plural}`);
  return { icon: 'layers', text: `Showing the nearest ${counts.join(' and ')}.` };
}
