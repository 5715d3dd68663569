import { batched } from '../db/batched.js';
import { isOutage } from '../db/outage.js';
import { Refusal } from '../errors.js';
import { changeSeats } from './seats.js';

/**
 * Returns a seat operation with group commit: requests that arrive for an event during one transaction share the next
 * one. Any number of concurrent requests for one event therefore uses one database connection.
 * @template {{ eventId: string }} Request
 * @template Result
 * @param {(ctx: object, inventory: import('./inventory.js').Inventory, requests: Request[], transaction: object) =>
 *   Promise<(Result | Refusal)[]>} processBatch Returns one result per request, in order.
 * @returns {(ctx: object, request: Request) => Promise<Result>}
 */
export function createGroupCommit(processBatch) {
  const commitBatch = (ctx, requests) =>
    ctx.db.transaction((transaction) =>
      changeSeats(ctx, requests[0].eventId, transaction, (inventory) =>
        processBatch(ctx, inventory, requests, transaction),
      ),
    );

  async function commitOrBisect(ctx, requests) {
    try {
      return await commitBatch(ctx, requests);
    } catch (error) {
      if (requests.length === 1 || error instanceof Refusal || isOutage(error)) return requests.map(() => error);
      // One request broke the transaction. Bisecting isolates it, so that the others still commit.
      const middleIndex = Math.ceil(requests.length / 2);
      const firstResults = await commitOrBisect(ctx, requests.slice(0, middleIndex));
      return [...firstResults, ...(await commitOrBisect(ctx, requests.slice(middleIndex)))];
    }
  }

  return batched(commitOrBisect, { laneOf: (request) => request.eventId });
}

/** Maps `requests` through `processRequest`. A thrown Refusal becomes the result of that request. */
export const mapRequests = (requests, processRequest) =>
  requests.map((request) => {
    try {
      return processRequest(request);
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  });

export const isAccepted = (result) => !(result instanceof Refusal);
