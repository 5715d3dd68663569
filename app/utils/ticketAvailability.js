import { getSalesStatus, SALES_STATUS_LABELS } from '@pinfolk/common/ticketSales';
import { appendZoneName, formatDayAndTime } from './eventTimes';
import { formatNumber } from './format';

/** Returns the availability of one of an event's ticket types at `now`, such as "22 left" or "Sold out". */
export function formatAvailability(event, type, now) {
  const formatSalesTime = (wallClock) => appendZoneName(formatDayAndTime(wallClock), event);
  const status = getSalesStatus(type, now);
  if (status === 'not_open') return `On sale from ${formatSalesTime(type.salesStartLocal)}`;
  if (status !== 'on_sale') return SALES_STATUS_LABELS[status];

  const seatsLeft = `${formatNumber(type.remaining)} left`;
  return type.salesEnd ? `${seatsLeft}, until ${formatSalesTime(type.salesEndLocal)}` : seatsLeft;
}
