import { forgetLapsedLimits } from '../http/limiter.js';
import { unlockAbandonedJobs } from '../jobs/unlockAbandonedJobs.js';
import { routes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const service = { routes, sweeps: { forgetLapsedLimits, unlockAbandonedJobs } };
