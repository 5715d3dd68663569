import { position } from '@pinfolk/common/schemas/nearby';
import { nearbyPeopleQuery } from '@pinfolk/common/schemas/presence';
import { route } from '../http/route.js';
import { listNearbyPeopleAsJson } from './nearby.js';
import { withdrawPresence } from './presence.js';
import { publishPresence } from './publish.js';

const handlePosition = (ctx, { memberId, body }) => publishPresence(ctx, memberId, body);

export const routes = [
  route('PUT /presence', { body: position }, handlePosition),

  route('DELETE /presence', {}, (ctx, { memberId }) => withdrawPresence(ctx, memberId)),

  route('GET /nearby/people', { query: nearbyPeopleQuery }, async (ctx, { memberId, query, response }) => {
    response.type('json').send(await listNearbyPeopleAsJson(ctx, memberId, query));
  }),
];

export const socketEvents = { 'presence:update': { body: position, handle: handlePosition } };
