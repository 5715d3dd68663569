import { placeQuery, savedPlaceSchema } from '@pinfolk/common/schemas/places';
import { route } from '../http/route.js';
import { deleteSavedPlace, savePlace } from './savedPlaces.js';
import { searchPlaces } from './search.js';

export const routes = [
  route('GET /places', { query: placeQuery }, (ctx, { memberId, query }) => searchPlaces(ctx, memberId, query)),

  route('POST /places', { body: savedPlaceSchema }, (ctx, { memberId, body }) => savePlace(ctx, memberId, body)),

  route('DELETE /places/:id', {}, (ctx, { memberId, params }) => deleteSavedPlace(ctx, memberId, params.id)),
];
