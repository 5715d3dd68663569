import { countCheckIns } from '../door/counts.js';
import { countStaff } from '../door/staff.js';
import { findOwnEvent } from '../events/events.js';
import { readRevenue } from '../orders/revenue.js';
import { readSeats } from '../seats/seats.js';
import { presentStats } from './presenter.js';
import { readSalesHistory } from './salesHistory.js';

/** Returns the dashboard's figures. Throws 403 unless `organiserId` organises the event. */
export async function readStats(ctx, organiserId, eventId) {
  const event = await findOwnEvent(ctx, organiserId, eventId);
  const generatedAt = ctx.clock.now();
  const [seats, revenue, checkIns, staffCount, sales] = await Promise.all([
    readSeats(ctx, [eventId]),
    readRevenue(ctx, eventId),
    countCheckIns(ctx, eventId),
    countStaff(ctx, eventId),
    readSalesHistory(ctx, event),
  ]);
  return presentStats(event, { generatedAt, seats, revenue, checkIns, staffCount, sales });
}
