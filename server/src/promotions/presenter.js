import { distanceBand, distanceKm } from '@pinfolk/common/geo';
import { imageUrl } from '../images/presenter.js';

const presentPublicFields = (ctx, { id, name, category, text, link, lat, lng }, imageAddress) => ({
  id,
  name,
  category,
  text,
  imageUrl: imageUrl(ctx, imageAddress),
  link: link ?? undefined,
  lat,
  lng,
});

/** A promotion as seen from the cell `origin`. It omits `expiresAt`, which would show when the owner was active. */
export const presentNearbyPromotion = (ctx, row, origin) => ({
  ...presentPublicFields(ctx, row, row.imageAddress),
  distanceBand: distanceBand(distanceKm(origin, row)),
  mine: row.mine || undefined,
});

/** A promotion as its owner sees it. */
export const presentOwnPromotion = (ctx, promotion) => ({
  ...presentPublicFields(ctx, promotion, promotion.image?.address),
  imageId: promotion.imageId,
  placeName: promotion.placeName,
  expiresAt: promotion.expiresAt,
  active: promotion.expiresAt > ctx.clock.now(),
});

export const presentHiddenBusiness = ({ id, name, category, createdAt }) => ({ id, name, category, createdAt });
