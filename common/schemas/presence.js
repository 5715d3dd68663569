import { radiusQuery } from './nearby.js';
import { profileSchema } from './profile.js';

export const nearbyPeopleQuery = radiusQuery.extend({ hereFor: profileSchema.shape.hereFor });
