import { datingUpdateSchema } from '@pinfolk/common/schemas/dating';
import { notFound } from '../errors.js';
import { route } from '../http/route.js';
import { readDeck } from './deck.js';
import { readOwnProfile, saveDatingProfile } from './profile.js';

export const routes = [
  route('GET /dating/profile', {}, async (ctx, { memberId }) => {
    const profile = await readOwnProfile(ctx, memberId);
    if (!profile) throw notFound('You have no dating profile');
    return profile;
  }),

  route('PUT /dating/profile', { body: datingUpdateSchema }, (ctx, { memberId, body }) =>
    saveDatingProfile(ctx, memberId, body),
  ),

  route('GET /dating/deck', {}, (ctx, { memberId }) => readDeck(ctx, memberId)),
];
