import cargoQueue from 'async/cargoQueue.js';

/**
 * Makes the calls that arrive while one batch is at the database share the next trip there. A lone call does not wait.
 * @template Item, Result
 * @param {(ctx: object, items: Item[]) => Promise<(Result | Error)[]>} runBatch Gives one result for each item, in
 *   order. An Error in an item's place fails that call alone; throwing fails them all.
 * @param {{ laneOf?: (item: Item) => string, size?: number, concurrency?: number }} [options] Items in different lanes
 *   never share a batch. Each lane runs up to `concurrency` batches at once.
 * @returns {(ctx: object, item: Item) => Promise<Result>}
 */
export function batched(runBatch, { laneOf = () => '', size = 500, concurrency = 1 } = {}) {
  const lanesByDatabase = new WeakMap();

  function openLane(ctx, onIdle) {
    async function settleCalls(calls) {
      const items = calls.map((call) => call.item);
      const results = await runBatch(ctx, items).catch((error) => items.map(() => error));
      calls.forEach(({ resolve, reject }, index) =>
        (results[index] instanceof Error ? reject : resolve)(results[index]),
      );
    }
    const lane = cargoQueue(settleCalls, concurrency, size);
    lane.drain(onIdle);
    return lane;
  }

  return (ctx, item) => {
    if (!lanesByDatabase.has(ctx.db)) lanesByDatabase.set(ctx.db, new Map());
    const lanes = lanesByDatabase.get(ctx.db);
    const name = laneOf(item);
    const lane = lanes.get(name) ?? openLane(ctx, () => lanes.delete(name));
    lanes.set(name, lane);
    // Without the pause, the first request read in an event-loop iteration would start a batch of one.
    if (!lane.paused) {
      lane.pause();
      setImmediate(() => lane.resume());
    }
    return new Promise((resolve, reject) => lane.push({ item, resolve, reject }));
  };
}
