import { HOUR } from '@pinfolk/common/time';
import { route } from '../http/route.js';
import { readImage, storeImage } from './images.js';
import { receiveUpload } from './upload.js';

const UPLOADS = { name: 'uploads', count: 60, per: HOUR, message: 'You can add 60 photos an hour. Try again later.' };

export const routes = [
  route('POST /images', { limit: UPLOADS }, async (ctx, { memberId, request, response }) =>
    storeImage(ctx, memberId, await receiveUpload(request, response)),
  ),

  // The unguessable address is the permission, since image views and link previews send no token.
  route('GET /images/:id', { public: true }, async (ctx, { params, response }) => {
    const bytes = await readImage(ctx, params.id);
    response.set('Cache-Control', 'private, max-age=300').type('jpeg').send(bytes);
  }),
];
