import { randomUUID } from 'node:crypto';
import { after, DAY } from '@pinfolk/common/time';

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

/** Inserts one BAKERY for each element of `overridesList`, each with a new owner, without using the API. */
export async function seedPromotions({ ctx: { models, clock } }, overridesList) {
  const createdAt = clock.now();
  const expiresAt = after(createdAt, BAKERY.days * DAY);
  const rows = overridesList.map((overrides) => ({ ...BAKERY, ownerId: randomUUID(), expiresAt, ...overrides }));
  const owners = rows.map(({ ownerId: id }) => ({ id, email: `${id}@example.com`, handle: `Guest-${id}`, createdAt }));
  await models.Member.bulkCreate(owners, { returning: false });
  return models.Promotion.bulkCreate(rows, { returning: false });
}
