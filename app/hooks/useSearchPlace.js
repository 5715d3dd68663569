import { useLocation } from '../components/contexts/LocationContext';
import { usePickPlace } from './usePickPlace';

/** Returns a function that opens the place picker and centres the map and Discover on the selection. */
export function useSearchPlace() {
  const pickPlace = usePickPlace();
  const { showPlace } = useLocation();

  return async function searchPlace() {
    const place = await pickPlace({ title: 'Search a place' });
    if (place) await showPlace(place);
  };
}
