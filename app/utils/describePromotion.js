import { PROMOTION_CATEGORIES } from '../constants/promotionCategories';

/** Returns a subtitle such as "Food · under 1 km". */
export const describePromotion = ({ category, distanceBand }) =>
  [PROMOTION_CATEGORIES[category].label, distanceBand].filter(Boolean).join(' · ');
