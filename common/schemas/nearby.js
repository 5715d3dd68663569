import { z } from 'zod';
import { fromQuery, latitude, longitude, radiusKm } from './fields.js';

export const position = z.object({ lat: latitude, lng: longitude });

export const radiusQuery = z.object({ radiusKm: fromQuery(radiusKm).default(1) });

export const nearbyQuery = radiusQuery.extend({ lat: fromQuery(latitude), lng: fromQuery(longitude) });
