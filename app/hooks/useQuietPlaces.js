import { snapToBlock } from '../utils/quietPlaces';
import { useStored } from './useStored';

/** The member's quiet places, which are stored on the device only. `quietPlaces` is undefined until loaded. */
export function useQuietPlaces() {
  const [quietPlaces, saveQuietPlaces] = useStored('quietPlaces', []);
  const excludeBlock = (block) => quietPlaces.filter(({ lat, lng }) => lat !== block.lat || lng !== block.lng);

  return {
    quietPlaces,
    addQuietPlace(name, position) {
      const block = snapToBlock(position);
      return saveQuietPlaces([...excludeBlock(block), { name, ...block }]);
    },
    removeQuietPlace: (quietPlace) => saveQuietPlaces(excludeBlock(quietPlace)),
  };
}
