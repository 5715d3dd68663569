import { SECOND } from '@pinfolk/common/time';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../components/contexts/SessionContext';
import { KEPT_OFFLINE } from '../services/queryCache';
import { usePagedQuery } from './usePagedQuery';

const PROMOTIONS = ['promotions'];
const NEARBY = [...PROMOTIONS, 'nearby'];
const MINE = [...PROMOTIONS, 'mine'];
const HIDDEN = [...PROMOTIONS, 'hidden'];

/** The Promotions layer, as `{ items, more }`. Its key holds no position, so the phone keeps no trail of them. */
export function useNearbyPromotions({ cell, radiusKm, enabled = true }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { lat, lng } = cell ?? {};
  const query = useQuery({
    queryKey: NEARBY,
    queryFn: () => api.get('/nearby/promotions', { lat, lng, radiusKm }),
    enabled: enabled && Boolean(cell),
    refetchInterval: 30 * SECOND,
    ...KEPT_OFFLINE,
  });

  useEffect(() => {
    queryClient.cancelQueries({ queryKey: NEARBY }).then(() => queryClient.invalidateQueries({ queryKey: NEARBY }));
  }, [queryClient, lat, lng, radiusKm]);

  return query;
}

/** The member's own promotion. Its `data` is null when they have none running. */
export function useMyPromotion() {
  const api = useApi();
  const noneIfMissing = (error) => (error.status === 404 ? null : Promise.reject(error));
  // Not kept once the editor closes, so that a form never starts from a promotion that has since ended.
  return useQuery({ queryKey: MINE, queryFn: () => api.get('/me/promotion').catch(noneIfMissing), gcTime: 0 });
}

export function useEditPromotion() {
  const api = useApi();
  const queryClient = useQueryClient();

  async function show(promotion) {
    await queryClient.cancelQueries({ queryKey: MINE });
    queryClient.setQueryData(MINE, promotion);
    queryClient.invalidateQueries({ queryKey: NEARBY });
  }

  return {
    save: async (promotion) => show(await api.put('/me/promotion', promotion)),
    end: () => api.delete('/me/promotion').then(() => show(null)),
  };
}

export const useHiddenBusinesses = () => usePagedQuery({ queryKey: HIDDEN, path: '/me/hidden-businesses' });

export function useHideBusiness() {
  const api = useApi();
  const queryClient = useQueryClient();
  const refresh = () => queryClient.invalidateQueries({ queryKey: PROMOTIONS });

  return {
    /** Gives the entry in the member's hidden list, whose id `unhide` takes. */
    async hide(promotionId) {
      const hidden = await api.post('/me/hidden-businesses', { promotionId });
      refresh();
      return hidden;
    },
    unhide: (id) => api.delete(`/me/hidden-businesses/${id}`).then(refresh),
  };
}
