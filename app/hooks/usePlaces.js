import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';

const PLACES = ['places'];

/** The places that match what was typed. With nothing typed, the member's own pins and the places around `cell`. */
export function usePlaceSearch(typed, cell) {
  const api = useApi();
  const params = { q: typed, lat: cell?.lat, lng: cell?.lng };
  return useQuery({
    queryKey: [...PLACES, params],
    queryFn: async () => (await api.get('/places', params)).items,
    placeholderData: keepPreviousData,
  });
}

/** Changes to the pins that this member dropped, which are offered again to them alone. */
export function useOwnPins() {
  const api = useApi();
  const queryClient = useQueryClient();

  return {
    async savePin(pin) {
      const place = await api.post('/places', pin);
      await queryClient.invalidateQueries({ queryKey: PLACES, refetchType: 'none' });
      return place;
    },
    async forgetPin(id) {
      await api.delete(`/places/${id}`);
      await queryClient.invalidateQueries({ queryKey: PLACES });
    },
  };
}
