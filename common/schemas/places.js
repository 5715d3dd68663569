import { z } from 'zod';
import { fromQuery, latitude, longitude, text } from './fields.js';
import { position } from './nearby.js';

export const PLACE_LIMITS = { name: 120, address: 300, search: 100, savedPlaces: 100 };

export const placeName = text(PLACE_LIMITS.name, 'Give this place a name');

export const savedPlaceSchema = position.extend({ name: placeName });

export const placeQuery = z
  .object({
    q: text(PLACE_LIMITS.search).default(''),
    lat: fromQuery(latitude).optional(),
    lng: fromQuery(longitude).optional(),
  })
  .refine(({ lat, lng }) => lat !== undefined || lng === undefined, { path: ['lat'], error: 'Send a latitude too' })
  .refine(({ lat, lng }) => lng !== undefined || lat === undefined, { path: ['lng'], error: 'Send a longitude too' });
