import { z } from 'zod';
import { id, optionalText, text, webAddress, wholeNumber } from './fields.js';
import { position } from './nearby.js';
import { PLACE_LIMITS } from './places.js';

export const PROMOTION_LIMITS = { name: 60, text: 500, days: 30 };

export const CATEGORY_LABELS = {
  food: 'Food',
  drinks: 'Drinks',
  shopping: 'Shopping',
  fitness: 'Fitness',
  beauty: 'Beauty',
  arts: 'Arts',
  learning: 'Learning',
  services: 'Services',
  other: 'Other',
};

const convertBlankToNull = (value) => (typeof value === 'string' && !value.trim() ? null : value);

/** A whole promotion. `days` counts from now, and an edit that omits it keeps the current expiry. */
export const promotionSchema = z.object({
  name: text(PROMOTION_LIMITS.name, 'Enter the name of the business'),
  category: z.enum(Object.keys(CATEGORY_LABELS), 'Choose a category'),
  text: text(PROMOTION_LIMITS.text, 'Say what you offer'),
  imageId: id.nullish(),
  link: z.preprocess(convertBlankToNull, webAddress.nullable()).optional(),
  ...position.shape,
  placeName: optionalText(PLACE_LIMITS.name),
  days: wholeNumber(1, PROMOTION_LIMITS.days).nullish(),
});

export const hideBusinessSchema = z.object({ promotionId: id });
