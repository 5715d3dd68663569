import { useNavigation } from '@react-navigation/native';

/** @typedef {{ name: string, lat: number, lng: number, tz: string }} PickedPlace */

// A route's params must be plain data, so whoever opened the picker waits here. One picker is open at a time.
let waiting;

/** How the picker's screens answer: with a place, or with nothing when the member goes back. */
export function settlePick(place) {
  waiting?.(place && { name: place.name, lat: place.lat, lng: place.lng, tz: place.tz });
  waiting = undefined;
}

/** @returns {(ask: { title: string, canDropPin?: boolean }) => Promise<PickedPlace | undefined>} Opens the picker. */
export function usePickPlace() {
  const navigation = useNavigation();
  return (ask) =>
    new Promise((resolve) => {
      settlePick();
      waiting = resolve;
      navigation.navigate('PlacePicker', ask);
    });
}
