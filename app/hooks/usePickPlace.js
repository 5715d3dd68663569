import { useNavigation } from '@react-navigation/native';

/** @typedef {{ name: string, address?: string, lat: number, lng: number, tz: string }} PickedPlace */

// Route params must be serialisable, so the caller's callback is kept here. Only one picker is open at a time.
let pendingResolve;

/** Resolves the promise from `usePickPlace` with `place`, or with undefined when the picker is dismissed. */
export function resolvePlacePick(place) {
  pendingResolve?.(place && { name: place.name, address: place.address, lat: place.lat, lng: place.lng, tz: place.tz });
  pendingResolve = undefined;
}

/** @returns {(options: { title: string, canDropPin?: boolean }) => Promise<PickedPlace | undefined>} Opens the picker. */
export function usePickPlace() {
  const navigation = useNavigation();

  return function pickPlace(options) {
    resolvePlacePick(undefined);
    navigation.navigate('PlacePicker', options);
    return new Promise((resolve) => {
      pendingResolve = resolve;
    });
  };
}
