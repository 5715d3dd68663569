import { route } from '../http/route.js';
import { presentService } from './presenter.js';

export const routes = [
  route('GET /health', { public: true }, async ({ db }) => {
    await db.rows('select 1');
    return { status: 'ok' };
  }),

  route('GET /service', { public: true }, presentService),
];
