import { routes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const people = { routes };
