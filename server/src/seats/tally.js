import { conflict, notFound } from '../errors.js';

/** @typedef {{ ticketTypeId: string, qty: number }} Line */
/** @typedef {'sold' | 'held'} Column */
/** @typedef {ReturnType<typeof createTally>} Tally */

const sum = (items, amountOf) => items.reduce((total, item) => total + amountOf(item), 0);

export const countSeats = (lines) => sum(lines, (line) => line.qty);

function tooFew(left, typeName) {
  if (left === 0) return conflict('sold_out', 'Sold out');
  return conflict('too_few_left', typeName ? `Only ${left} left of ${typeName}` : `Only ${left} left`);
}

/**
 * One event's seats, as they stand while its lock is held. Every rule about who may have a seat is here.
 * @param {{ id: string, organiserId: string, status: string, endAt: Date, capacity: number, currency: string }} event
 * @param {object[]} typeRows Its ticket types, each with `sold` and `held`.
 * @param {Date} now
 */
export function createTally(event, typeRows, now) {
  const types = new Map(typeRows.map((type) => [type.id, { ...type }]));
  const taken = () => sum([...types.values()], (type) => type.sold + type.held);

  function add(lines, column, sign) {
    for (const { ticketTypeId, qty } of lines) types.get(ticketTypeId)[column] += sign * qty;
  }

  function refusalOfLine({ ticketTypeId, qty }, givenBack) {
    const { name, quantity, sold, held, salesStart, salesEnd } = types.get(ticketTypeId);
    if (salesStart && now < salesStart) return conflict('sales_not_open', `${name} is not on sale yet`);
    if (salesEnd && now >= salesEnd) return conflict('sales_closed', `${name} is no longer on sale`);
    const left = quantity - sold - held + countSeats(givenBack.filter((line) => line.ticketTypeId === ticketTypeId));
    return qty > left ? tooFew(left, name) : undefined;
  }

  /** Why these seats cannot be had, if they cannot. `givenBack` is a hold that they would replace. */
  function refusalOf(lines, givenBack = []) {
    const left = event.capacity - taken() + countSeats(givenBack);
    if (left === 0) return tooFew(0);
    const refusal = lines.map((line) => refusalOfLine(line, givenBack)).find(Boolean);
    return refusal ?? (countSeats(lines) > left ? tooFew(left) : undefined);
  }

  return {
    event,
    now,
    types,
    taken,
    refusalOf,

    /** Refuses unless the event is taking guests. */
    assertOpen() {
      if (event.status === 'draft') throw notFound('We could not find that event');
      if (event.status === 'cancelled') throw conflict('event_cancelled', 'This event has been cancelled');
      if (event.status === 'ended' || event.endAt <= now) throw conflict('event_ended', 'This event has ended');
    },

    /**
     * Takes all of the seats, or refuses and changes nothing.
     * @param {Line[]} lines Each of a different type.
     * @param {Column} column
     * @param {Line[]} [givenBack] A hold that these seats replace.
     */
    take(lines, column, givenBack = []) {
      const refusal = refusalOf(lines, givenBack);
      if (refusal) throw refusal;
      add(givenBack, 'held', -1);
      add(lines, column, 1);
    },

    /** Held seats become sold ones. They were checked when they were taken. */
    sell(lines) {
      add(lines, 'held', -1);
      add(lines, 'sold', 1);
    },

    release: (lines, column) => add(lines, column, -1),
  };
}
