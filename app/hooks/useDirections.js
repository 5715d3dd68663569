import { Platform } from 'react-native';
import { useServices } from '../components/contexts/ServicesContext';

// Each is an app link: the phone's maps app takes it or, where that has been removed, the browser does.
const routeTo = ({ lat, lng, name }) => {
  // Close to zero, a plain number would be written with an exponent.
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${point}&q=${encodeURIComponent(name)}`
    : `https://www.google.com/maps/dir/?api=1&destination=${point}`;
};

/** @returns {(place: { lat: number, lng: number, name: string }) => Promise<unknown>} Opens the way to a place. */
export function useDirections() {
  const { links } = useServices();
  return (place) => links.open(routeTo(place));
}
