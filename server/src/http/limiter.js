import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { tooMany } from '../errors.js';

/**
 * At most `count` uses in `per` milliseconds of real time, counted across every server process.
 * @typedef {{ name: string, count: number, per: number, message?: string }} Limit
 */

const SLOW_DOWN = 'That was too many tries. Please wait a while and try again.';

/** Each call borrows a database connection, so keep it out of transactions and off hot reads. */
export function createLimiter({ db, keys }) {
  const counterFor = ({ name, count, per }) =>
    new RateLimiterPostgres({
      storeClient: db.sequelize,
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: count,
      duration: per / 1000,
    });
  const hashed = (who) => keys.sign('rate-limit', who).toString('base64url');

  return {
    /** Counts one use, and refuses with 429 once the limit is passed. */
    async spend(limit, who) {
      const { consumedPoints, msBeforeNext } = await counterFor(limit).penalty(hashed(who));
      if (consumedPoints > limit.count) throw tooMany(limit.message ?? SLOW_DOWN, msBeforeNext);
    },
    giveBack: (limit, who) => counterFor(limit).reward(hashed(who)),
    reset: (limit, who) => counterFor(limit).delete(hashed(who)),
  };
}

export const forgetLapsedLimits = ({ db }) =>
  db.rows('delete from rate_limits where expire < $now', { now: Date.now() });
