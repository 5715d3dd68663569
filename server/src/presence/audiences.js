import { MINUTE } from '@pinfolk/common/time';

// An open map asks again every 30 s, so whoever has not asked for a whole period is no longer looking.
const PERIOD = 2 * MINUTE;

const ledgers = new WeakMap();

/**
 * Whom this server process has lately shown each person to: a Map of person to viewers for this period, and one for the
 * last. It is kept in memory, so looking at the map writes nothing and leaves no record.
 */
function ledgerOf({ db }) {
  const period = Math.floor(Date.now() / PERIOD);
  const ledger = ledgers.get(db);
  if (ledger?.period === period) return ledger;
  const previous = ledger?.period === period - 1 ? ledger.current : new Map();
  return ledgers.set(db, { period, current: new Map(), previous }).get(db);
}

export function noteShown(ctx, viewerId, people) {
  const { current } = ledgerOf(ctx);
  for (const { id } of people) {
    const viewers = current.get(id);
    if (viewers) viewers.add(viewerId);
    else current.set(id, new Set([viewerId]));
  }
}

/** @returns {Set<string>} */
export function audienceOf(ctx, personId) {
  const { current, previous } = ledgerOf(ctx);
  return new Set([...(current.get(personId) ?? []), ...(previous.get(personId) ?? [])]);
}

/** Gives whether the viewer was in that person's audience. */
export function leaveAudience(ctx, personId, viewerId) {
  const { current, previous } = ledgerOf(ctx);
  return [current, previous].map((shown) => shown.get(personId)?.delete(viewerId)).includes(true);
}
