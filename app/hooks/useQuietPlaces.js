import { blockOf } from '../utils/quietPlaces';
import { useStored } from './useStored';

/** The member's quiet places, which never leave the phone. `places` is undefined until they have been read. */
export function useQuietPlaces() {
  const [places, save] = useStored('quietPlaces', []);
  const without = (block) => places.filter(({ lat, lng }) => lat !== block.lat || lng !== block.lng);

  return {
    places,
    add(name, position) {
      const block = blockOf(position);
      return save([...without(block), { name, ...block }]);
    },
    remove: (place) => save(without(place)),
  };
}
