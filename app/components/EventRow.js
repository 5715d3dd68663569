import { formatPrice } from '@pinfolk/common/money';
import { serverNow } from '../services/serverTime';
import { formatNumber } from '../utils/format';
import { EventRowLayout } from './EventRowLayout';

const FEW_SEATS = 10;

const STATUS_TAGS = {
  draft: { label: 'Draft', mood: 'warning' },
  cancelled: { label: 'Cancelled', mood: 'danger' },
  ended: { label: 'Ended', mood: 'neutral' },
};

function getStatusTag({ status, remaining, startAt }) {
  if (status !== 'published') return STATUS_TAGS[status];
  if (remaining === 0) return { label: 'Sold out', mood: 'neutral' };
  if (Date.parse(startAt) <= serverNow()) return { label: 'On now', mood: 'success' };
  return remaining <= FEW_SEATS ? { label: `${remaining} left`, mood: 'warning' } : undefined;
}

/** Returns the bookings of an item from the organiser's list, which has `sold`, and otherwise the lowest price. */
function formatSalesSummary({ status, sold, capacity, minPriceMinor, maxPriceMinor, currency }) {
  if (status === 'cancelled') return undefined;
  if (sold !== undefined && status !== 'draft') return `${formatNumber(sold)} of ${formatNumber(capacity)} booked`;
  const price = formatPrice(minPriceMinor, currency);
  if (minPriceMinor === maxPriceMinor) return price;
  return minPriceMinor === 0 ? `Free to ${formatPrice(maxPriceMinor, currency)}` : `From ${price}`;
}

/** An event as a card in a list, with its price and availability. */
export function EventRow({ event, onPress }) {
  return (
    <EventRowLayout event={event} summary={formatSalesSummary(event)} tag={getStatusTag(event)} onPress={onPress} />
  );
}
