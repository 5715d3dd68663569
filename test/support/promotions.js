export const BAKERY = {
  name: 'Crumb Bakery',
  category: 'food',
  text: 'Sourdough from seven.',
  lat: 41.8845,
  lng: -87.6305,
  days: 7,
};

/** Saves BAKERY, with `overrides`, as the promotion of `owner`. */
export const savePromotion = (owner, overrides) => owner.put('/me/promotion', { ...BAKERY, ...overrides });

/** Returns the promotions that `viewer` sees around a position. */
export async function listPromotions(viewer, { lat, lng } = BAKERY, radiusKm = 1) {
  const { items } = await viewer.get(`/nearby/promotions?${new URLSearchParams({ lat, lng, radiusKm })}`);
  return items;
}
