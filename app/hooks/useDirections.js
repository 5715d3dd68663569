import { Platform } from 'react-native';
import { useServices } from '../components/contexts/ServicesContext';

/** Returns an app link, which opens the device's maps app or, if that is not installed, the browser. */
function buildDirectionsUrl({ lat, lng, name }) {
  // toFixed avoids exponent notation for coordinates close to zero.
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${coordinates}&q=${encodeURIComponent(name)}`
    : `https://www.google.com/maps/dir/?api=1&destination=${coordinates}`;
}

/** @returns {(place: { lat: number, lng: number, name: string }) => Promise<unknown>} Opens directions to `place`. */
export function useDirections() {
  const { links } = useServices();
  return (place) => links.open(buildDirectionsUrl(place));
}
