import { LIMITS } from '@pinfolk/common/limits';
import { countSeats } from '@pinfolk/common/orderLines';
import { getSalesStatus } from '@pinfolk/common/ticketSales';

/**
 * A paid ticket type with the buyer's choice.
 * @typedef {import('@pinfolk/common/orderLines').PricedLine & { availableCount: number, maxQty: number,
 *   salesStatus: ReturnType<typeof getSalesStatus> }} SelectionLine
 */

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
    const heldCount = countSeats(heldLines.filter((line) => line.ticketTypeId === type.id));
    const remaining = type.remaining + heldCount;
    const salesStatus = getSalesStatus({ ...type, remaining }, now);
    const availableCount = salesStatus === 'on_sale' ? remaining : 0;
    const qty = Math.min(quantities[type.id] ?? 0, availableCount, unallocatedCount);
    unallocatedCount -= qty;
    lines.push({
      ticketTypeId: type.id,
      name: type.name,
      priceMinor: type.priceMinor,
      qty,
      availableCount,
      salesStatus,
    });
  }
  return lines.map((line) => ({ ...line, maxQty: Math.min(line.availableCount, line.qty + unallocatedCount) }));
}

/** Returns the quantities of `previousOrder` if there is one, and otherwise one ticket of the first available type. */
export function getInitialQuantities(event, previousOrder, now) {
  if (previousOrder) return Object.fromEntries(previousOrder.lines.map((line) => [line.ticketTypeId, line.qty]));
  const firstLine = buildSelection(event, {}, [], now).find((line) => line.maxQty > 0);
  return firstLine ? { [firstLine.ticketTypeId]: 1 } : {};
}
