import { formatPrice } from '@pinfolk/common/money';
import { isOnline } from '@pinfolk/common/schemas/events';
import { StyleSheet, View } from 'react-native';
import { corner, space } from '../constants/theme';
import { formatEventStart } from '../utils/eventTimes';
import { formatNumber } from '../utils/format';
import { Card } from './Card';
import { EventCover } from './EventCover';
import { Tag } from './Tag';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FEW_SEATS = 10;

const STATUS_TAGS = {
  draft: { label: 'Draft', mood: 'warning' },
  cancelled: { label: 'Cancelled', mood: 'danger' },
  ended: { label: 'Ended', mood: 'neutral' },
};

function getStatusTag({ status, remaining }) {
  if (status !== 'published') return STATUS_TAGS[status];
  if (remaining === 0) return { label: 'Sold out', mood: 'neutral' };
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

/** An event as a card in a list. */
export function EventRow({ event, onPress }) {
  const statusTag = getStatusTag(event);
  const salesSummary = formatSalesSummary(event);
  const locations = [event.venueName, event.distanceBand, isOnline(event) && 'Online'].filter(Boolean);

  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <EventCover event={event} style={styles.cover} />
        <View style={styles.details}>
          <Text variant="control" tone="accentText" numberOfLines={2}>
            {formatEventStart(event)}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" tone="faint" numberOfLines={2}>
            {locations.join(' · ')}
          </Text>
          <View style={styles.sales}>
            {Boolean(salesSummary) && <Text variant="control">{salesSummary}</Text>}
            {statusTag && <Tag {...statusTag} style={styles.tag} />}
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  cover: { width: 84, height: 84, borderRadius: corner.md },
  details: { flex: 1, gap: 2 },
  sales: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  tag: { paddingVertical: 1 },
});
