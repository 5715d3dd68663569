import { PROMOTION_CATEGORIES } from '../constants/promotionCategories';

/** "Food · under 1 km". */
export const describePromotion = ({ category, distanceBand }) =>
  [PROMOTION_CATEGORIES[category].label, distanceBand].filter(Boolean).join(' · ');
