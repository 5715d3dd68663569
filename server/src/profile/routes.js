import { profileSchema } from '@pinfolk/common/schemas/profile';
import { route } from '../http/route.js';
import { readMe } from '../members/members.js';
import { editProfile } from './profile.js';

export const routes = [
  route('GET /me', {}, (ctx, { memberId }) => readMe(ctx, memberId)),

  route('PATCH /me', { body: profileSchema }, (ctx, { memberId, body }) => editProfile(ctx, memberId, body)),
];
