import { releaseLapsedHolds } from './seats.js';

/** @type {import('../features.js').Feature} */
export const seats = { sweeps: { releaseLapsedHolds } };
