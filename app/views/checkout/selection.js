import { LIMITS } from '@pinfolk/common/limits';
import { countSeats } from '@pinfolk/common/orderLines';

/**
 * A paid ticket type with the buyer's choice.
 * @typedef {import('@pinfolk/common/orderLines').PricedLine & { availableCount: number, maxQty: number,
 *   saleState: 'upcoming' | 'open' | 'closed' }} SelectionLine
 */

function getSaleState({ salesStart, salesEnd }, now) {
  if (salesStart && now < Date.parse(salesStart)) return 'upcoming';
  return salesEnd && now >= Date.parse(salesEnd) ? 'closed' : 'open';
}

/**
 * Returns one line per paid ticket type of `event`, with `quantities` reduced to what can be bought at `now`.
 * @param {object} event
 * @param {Record<string, number>} quantities By ticket type id.
 * @param {import('@pinfolk/common/orderLines').Line[]} heldLines The buyer's current hold, which a new order replaces.
 * @param {Date} now
 * @returns {SelectionLine[]}
 */
export function buildSelection(event, quantities, heldLines, now) {
  let unallocatedCount = Math.min(LIMITS.ticketsPerOrder, event.remaining + countSeats(heldLines));
  const lines = [];
  for (const type of event.ticketTypes.filter(({ priceMinor }) => priceMinor > 0)) {
    const saleState = getSaleState(type, now);
    const heldCount = countSeats(heldLines.filter((line) => line.ticketTypeId === type.id));
    const availableCount = saleState === 'open' ? type.remaining + heldCount : 0;
    const qty = Math.min(quantities[type.id] ?? 0, availableCount, unallocatedCount);
    unallocatedCount -= qty;
    lines.push({ ticketTypeId: type.id, name: type.name, priceMinor: type.priceMinor, qty, availableCount, saleState });
  }
  return lines.map((line) => ({ ...line, maxQty: Math.min(line.availableCount, line.qty + unallocatedCount) }));
}

/** Returns the quantities of `previousOrder` if there is one, and otherwise one ticket of the first available type. */
export function getInitialQuantities(event, previousOrder, now) {
  if (previousOrder) return Object.fromEntries(previousOrder.lines.map((line) => [line.ticketTypeId, line.qty]));
  const firstLine = buildSelection(event, {}, [], now).find((line) => line.maxQty > 0);
  return firstLine ? { [firstLine.ticketTypeId]: 1 } : {};
}
