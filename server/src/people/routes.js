import { route } from '../http/route.js';
import { readPerson } from './people.js';

export const routes = [
  route('GET /people/:id', {}, (ctx, { memberId, params }) => readPerson(ctx, memberId, params.id)),
];
