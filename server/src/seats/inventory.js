import { countSeats } from '@pinfolk/common/orderLines';
import { conflict, notFound } from '../errors.js';

/** @typedef {import('@pinfolk/common/orderLines').Line} Line */
/** @typedef {'sold' | 'held'} Counter */
/** @typedef {ReturnType<typeof createInventory>} Inventory */

function createShortageRefusal(remainingCount, typeName) {
  if (remainingCount === 0) return conflict('sold_out', 'Sold out');
  const message = `Only ${remainingCount} left`;
  return conflict('too_few_left', typeName ? `${message} of ${typeName}` : message);
}

/**
 * Returns the in-memory seat counters of one locked event. All seat allocation rules are implemented here.
 * @param {{ id: string, organiserId: string, title: string, status: string, endAt: Date, capacity: number,
 *   currency: string }} event
 * @param {object[]} typeRows The event's ticket types, each with `sold` and `held`.
 * @param {Date} now The time at which the lock was acquired.
 */
export function createInventory(event, typeRows, now) {
  const types = new Map(typeRows.map((type) => [type.id, { ...type }]));
  const isOpen = event.status === 'published' && event.endAt > now;

  const countTakenSeats = () => [...types.values()].reduce((total, type) => total + type.sold + type.held, 0);

  const listChangedTypes = () =>
    [...types.values()].filter(
      ({ sold, held }, index) => sold !== typeRows[index].sold || held !== typeRows[index].held,
    );

  function addSeats(lines, counter) {
    for (const { ticketTypeId, qty } of lines) types.get(ticketTypeId)[counter] += qty;
  }

  function releaseSeats(lines, counter) {
    for (const { ticketTypeId, qty } of lines) types.get(ticketTypeId)[counter] -= qty;
  }

  function findLineRefusal({ ticketTypeId, qty }, replacedLines) {
    const { name, quantity, sold, held, salesStart, salesEnd } = types.get(ticketTypeId);
    if (salesStart && now < salesStart) return conflict('sales_not_open', `${name} is not on sale yet`);
    if (salesEnd && now >= salesEnd) return conflict('sales_closed', `${name} is no longer on sale`);
    const replacedCount = countSeats(replacedLines.filter((line) => line.ticketTypeId === ticketTypeId));
    const remainingCount = quantity - sold - held + replacedCount;
    return qty > remainingCount ? createShortageRefusal(remainingCount, name) : undefined;
  }

  /** Returns the Refusal that `takeSeats` would throw for `lines`, or undefined. */
  function findRefusal(lines, replacedLines = []) {
    const remainingCount = event.capacity - countTakenSeats() + countSeats(replacedLines);
    if (remainingCount === 0) return createShortageRefusal(0);
    const lineRefusal = lines.map((line) => findLineRefusal(line, replacedLines)).find(Boolean);
    return lineRefusal ?? (countSeats(lines) > remainingCount ? createShortageRefusal(remainingCount) : undefined);
  }

  return {
    event,
    now,
    types,
    isOpen,
    countTakenSeats,
    listChangedTypes,
    findRefusal,
    releaseSeats,

    /** Throws 404 for a draft, and 409 for a cancelled or ended event. */
    assertOpen() {
      if (event.status === 'draft') throw notFound('We could not find that event');
      if (event.status === 'cancelled') throw conflict('event_cancelled', 'This event has been cancelled');
      if (!isOpen) throw conflict('event_ended', 'This event has ended');
    },

    /**
     * Adds all of `lines` to `counter`, or throws 409 and changes nothing.
     * @param {Line[]} lines One line per ticket type.
     * @param {Counter} counter
     * @param {Line[]} [replacedLines] The lines of a hold to release in exchange.
     */
    takeSeats(lines, counter, replacedLines = []) {
      const refusal = findRefusal(lines, replacedLines);
      if (refusal) throw refusal;
      releaseSeats(replacedLines, 'held');
      addSeats(lines, counter);
    },

    /** Moves `lines` from `held` to `sold`. `takeSeats` has already validated them. */
    sellHeldSeats(lines) {
      releaseSeats(lines, 'held');
      addSeats(lines, 'sold');
    },
  };
}

/**
 * Releases each of `lines` in the inventory that has its ticket type.
 * @param {Inventory[]} inventories
 * @param {Line[]} lines
 * @param {Counter} counter
 */
export function releaseLines(inventories, lines, counter) {
  for (const inventory of inventories) {
    const eventLines = lines.filter((line) => inventory.types.has(line.ticketTypeId));
    inventory.releaseSeats(eventLines, counter);
  }
}
