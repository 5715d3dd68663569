import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { serverNow } from '../../services/serverTime';
import { formatDay, formatTime } from '../../utils/format';

export const SOURCE_LABELS = { map: 'Met nearby', dating: 'Met in Dating' };

/** Returns the time when `date` is today, and the day otherwise. */
export const formatActivityTime = (date) => (isSameDay(date, serverNow()) ? formatTime(date) : formatDay(date));

export function formatExpiry(expiresAt) {
  const dayCount = differenceInCalendarDays(expiresAt, serverNow());
  return dayCount > 1 ? `Expires in ${dayCount} days` : `Expires ${formatDay(expiresAt).toLowerCase()}`;
}

/** Returns `message` on one line, for a list row. */
export function formatPreview({ body, mine }) {
  const line = body.replace(/\s+/g, ' ');
  return mine ? `You: ${line}` : line;
}
