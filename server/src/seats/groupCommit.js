import { batched } from '../db/batched.js';
import { isOutage } from '../db/outage.js';
import { Refusal } from '../errors.js';
import { changeSeats } from './seats.js';

/**
 * Makes an operation on seats whose callers share a lock and a commit: those that arrive for an event while one
 * transaction runs are served together by the next. A rush on one event therefore needs one connection.
 * @template {{ eventId: string }} Request
 * @template Result
 * @param {(ctx: object, seats: import('./tally.js').Tally, requests: Request[], transaction: object) =>
 *   Promise<(Result | Refusal)[]>} work
 * @returns {(ctx: object, request: Request) => Promise<Result>}
 */
export function groupCommit(work) {
  const commit = (ctx, requests) =>
    ctx.db.transaction((transaction) =>
      changeSeats(ctx, requests[0].eventId, transaction, (seats) => work(ctx, seats, requests, transaction)),
    );

  async function commitOrSplit(ctx, requests) {
    try {
      return await commit(ctx, requests);
    } catch (error) {
      if (requests.length === 1 || error instanceof Refusal || isOutage(error)) return requests.map(() => error);
      // The database refused one of them. Halving the group finds it, and lets the others through.
      const half = Math.ceil(requests.length / 2);
      const first = await commitOrSplit(ctx, requests.slice(0, half));
      return [...first, ...(await commitOrSplit(ctx, requests.slice(half)))];
    }
  }

  return batched(commitOrSplit, { laneOf: (request) => request.eventId });
}

/** Decides each request of a group in turn. A refusal takes the place of that request's result. */
export const decideEach = (requests, decide) =>
  requests.map((request) => {
    try {
      return decide(request);
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  });

export const isGranted = (result) => !(result instanceof Refusal);
