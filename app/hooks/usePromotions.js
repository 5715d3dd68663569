import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';
import { fetchOptional } from '../services/apiReads';
import { useLayerQuery } from './useLayerQuery';
import { usePagedQuery } from './usePagedQuery';

const PROMOTIONS_KEY = ['promotions'];
const NEARBY_PROMOTIONS_KEY = [...PROMOTIONS_KEY, 'nearby'];
const OWN_PROMOTION_KEY = [...PROMOTIONS_KEY, 'own'];
const HIDDEN_BUSINESSES_KEY = [...PROMOTIONS_KEY, 'hidden'];

/** Queries the Promotions layer. Its `data` is `{ items, more }`. */
export const useNearbyPromotions = ({ cell, radiusKm, enabled = true }) =>
  useLayerQuery({
    queryKey: NEARBY_PROMOTIONS_KEY,
    path: '/nearby/promotions',
    params: { lat: cell?.lat, lng: cell?.lng, radiusKm },
    enabled: enabled && Boolean(cell),
  });

/** Queries the member's own promotion. Its `data` is null when they have no active one. */
export function useOwnPromotion() {
  const api = useApi();

  // Uncached once the editor closes, so that the form never starts from a promotion that has since ended.
  return useQuery({ queryKey: OWN_PROMOTION_KEY, queryFn: () => fetchOptional(api, '/me/promotion'), gcTime: 0 });
}

export function useEditPromotion() {
  const api = useApi();
  const queryClient = useQueryClient();

  return {
    async savePromotion(promotion) {
      await api.put('/me/promotion', promotion);
      queryClient.invalidateQueries({ queryKey: NEARBY_PROMOTIONS_KEY });
    },
    async endPromotion() {
      await api.delete('/me/promotion');
      queryClient.invalidateQueries({ queryKey: NEARBY_PROMOTIONS_KEY });
    },
  };
}

export const useHiddenBusinesses = () =>
  usePagedQuery({ queryKey: HIDDEN_BUSINESSES_KEY, path: '/me/hidden-businesses' });

export function useHideBusiness() {
  const api = useApi();
  const queryClient = useQueryClient();

  return {
    /** Returns the new entry in the hidden list, whose `id` `unhideBusiness` takes. */
    async hideBusiness(promotionId) {
      const entry = await api.post('/me/hidden-businesses', { promotionId });
      queryClient.invalidateQueries({ queryKey: PROMOTIONS_KEY });
      return entry;
    },
    async unhideBusiness(entryId) {
      await api.delete(`/me/hidden-businesses/${entryId}`);
      await queryClient.invalidateQueries({ queryKey: PROMOTIONS_KEY });
    },
  };
}
