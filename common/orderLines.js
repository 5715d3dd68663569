/** @typedef {{ ticketTypeId: string, qty: number }} Line */
/** @typedef {Line & { name: string, priceMinor: number }} PricedLine */

/** @param {Line[]} lines */
export const countSeats = (lines) => lines.reduce((total, line) => total + line.qty, 0);

/** @param {PricedLine[]} lines */
export const getTotalMinor = (lines) => lines.reduce((total, line) => total + line.qty * line.priceMinor, 0);
