import { CATEGORY_LABELS } from '@pinfolk/common/schemas/promotions';

const ICONS = {
  food: 'restaurant',
  drinks: 'cafe',
  shopping: 'bag-handle',
  fitness: 'barbell',
  beauty: 'cut',
  arts: 'color-palette',
  learning: 'school',
  services: 'construct',
  other: 'storefront',
};

/** @type {Record<keyof CATEGORY_LABELS, { icon: string, label: string }>} */
export const PROMOTION_CATEGORIES = Object.fromEntries(
  Object.entries(CATEGORY_LABELS).map(([category, label]) => [category, { icon: ICONS[category], label }]),
);
