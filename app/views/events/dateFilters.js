import { addDays } from 'date-fns/addDays';
import { nextMonday } from 'date-fns/nextMonday';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

/**
 * A key of `DATE_FILTER_LABELS`, or a date such as `2027-03-20`.
 * @typedef {string} DateFilter
 */

export const DATE_FILTER_LABELS = { any: 'Any date', today: 'Today', tomorrow: 'Tomorrow', weekend: 'This weekend' };

const createRange = (firstDay, dayCount) => ({
  from: firstDay.toISOString(),
  to: addDays(firstDay, dayCount).toISOString(),
});

/** Returns the `from` and `to` query parameters of `dateFilter`, as whole days in the device's zone. */
export function getDateRange(dateFilter, now) {
  const today = startOfDay(now);
  switch (dateFilter) {
    case 'any':
      return {};
    case 'today':
      return createRange(today, 1);
    case 'tomorrow':
      return createRange(addDays(today, 1), 1);
    case 'weekend':
      return createRange(addDays(nextMonday(today), -2), 2);
    default:
      return createRange(parseISO(dateFilter), 1);
  }
}
