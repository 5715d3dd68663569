/**
 * Returns whether a presented ticket type can be booked at `now` and, if not, the reason.
 * @param {{ remaining: number, salesStart?: Date | string, salesEnd?: Date | string }} ticketType
 * @param {Date} now
 * @returns {'on_sale' | 'sold_out' | 'not_open' | 'closed'}
 */
export function getSalesStatus({ remaining, salesStart, salesEnd }, now) {
  if (remaining === 0) return 'sold_out';
  if (salesEnd && now >= new Date(salesEnd)) return 'closed';
  if (salesStart && now < new Date(salesStart)) return 'not_open';
  return 'on_sale';
}

export const SALES_STATUS_LABELS = { sold_out: 'Sold out', not_open: 'Not on sale yet', closed: 'Sales have closed' };
