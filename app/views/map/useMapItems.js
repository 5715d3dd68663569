import { distanceKm, FINE_CELL_KM } from '@pinfolk/common/geo';
import { useIsFocused } from '@react-navigation/native';
import { useLocation } from '../../components/contexts/LocationContext';
import { useNearbyEvents } from '../../hooks/useEvents';
import { useNearbyPeople } from '../../hooks/usePresence';
import { useNearbyPromotions } from '../../hooks/usePromotions';

const toMapItem = (layer, data) => ({ id: data.id, layer, lat: data.lat, lng: data.lng, data });

/**
 * Merges the selected layers into one list of MapItems, nearest to `origin` first.
 * @param {{ origin: import('@pinfolk/common/geo').Position, layers: string[], radiusKm: number, hereFor?: string }} filters
 */
export function useMapItems({ origin, layers, radiusKm, hereFor }) {
  const { cell, place } = useLocation();
  const isFocused = useIsFocused();
  const isEnabled = (layer) => isFocused && layers.includes(layer);

  const queries = {
    people: useNearbyPeople({ radiusKm, hereFor, enabled: isEnabled('people') && !place }),
    events: useNearbyEvents({ cell, radiusKm, enabled: isEnabled('events') }),
    promotions: useNearbyPromotions({ cell, radiusKm, enabled: isEnabled('promotions') }),
  };
  // People are searched around the member's own presence only, never around a searched place.
  const showsPeople = queries.people.isAvailable && !place;
  const activeLayers = origin ? layers.filter((layer) => layer !== 'people' || showsPeople) : [];
  const activeQueries = activeLayers.map((layer) => queries[layer]);

  // A cached response may be for earlier filters, so they are applied again here. The margin allows for snapping.
  const items = activeLayers
    .flatMap((layer) => (queries[layer].data?.items ?? []).map((data) => toMapItem(layer, data)))
    .filter((item) => distanceKm(origin, item) <= radiusKm + FINE_CELL_KM)
    .filter((item) => item.layer !== 'people' || !hereFor || item.data.hereFor === hereFor)
    .sort((a, b) => distanceKm(origin, a) - distanceKm(origin, b));

  return {
    items,
    activeLayers,
    truncatedLayers: activeLayers.filter((layer) => queries[layer].data?.more),
    isLoading: activeQueries.some((query) => !query.data && !query.isError),
    isError: activeQueries.some((query) => query.isError),
    refetch: () => Promise.all(activeQueries.map((query) => query.refetch())),
  };
}
