import { DateTime } from 'luxon';

const UNITS = ['hour', 'day', 'week', 'month', 'year'];
const MIN_BUCKETS = 7;
const MAX_BUCKETS = 24;

const FIND_SALES_PERIOD = `
  select min(created_at) as "firstSaleAt", max(created_at) as "lastSaleAt"
  from tickets where event_id = $eventId and status <> 'cancelled'`;

const COUNT_BY_BUCKET = `
  select width_bucket(created_at, $startTimes::timestamptz[]) - 1 as index, count(*)::int as sold
  from tickets where event_id = $eventId and status <> 'cancelled' group by 1`;

const countBuckets = (first, last, unit) =>
  Math.round(last.startOf(unit).diff(first.startOf(unit), unit).get(unit)) + 1;

/**
 * Returns the uncancelled tickets by time of sale, from the first sale until now or the event's end. The unit is the
 * smallest that needs at most MAX_BUCKETS, and buckets follow the calendar of the event's time zone.
 * @returns {Promise<{ unit: string, buckets: { startAt: Date, sold: number }[] }>}
 */
export async function readSalesHistory({ db, clock }, { id: eventId, tz, endAt }) {
  const [{ firstSaleAt, lastSaleAt }] = await db.rows(FIND_SALES_PERIOD, { eventId });
  if (!firstSaleAt) return { unit: 'day', buckets: [] };

  const first = DateTime.fromJSDate(firstSaleAt, { zone: tz });
  const last = DateTime.fromMillis(Math.max(lastSaleAt, Math.min(clock.now(), endAt)), { zone: tz });
  const unit = UNITS.find((candidate) => countBuckets(first, last, candidate) <= MAX_BUCKETS) ?? UNITS.at(-1);
  const bucketCount = Math.max(MIN_BUCKETS, countBuckets(first, last, unit));
  const firstStart = last.startOf(unit).minus({ [unit]: bucketCount - 1 });
  const startTimes = Array.from({ length: bucketCount }, (_, index) => firstStart.plus({ [unit]: index }).toJSDate());

  const counts = await db.rows(COUNT_BY_BUCKET, { eventId, startTimes });
  const soldByIndex = new Map(counts.map(({ index, sold }) => [index, sold]));
  return { unit, buckets: startTimes.map((startAt, index) => ({ startAt, sold: soldByIndex.get(index) ?? 0 })) };
}
