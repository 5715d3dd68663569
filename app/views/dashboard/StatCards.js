import { formatMoney, formatPrice } from '@pinfolk/common/money';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useOnline } from '../../hooks/useConnection';
import { formatNumber } from '../../utils/format';
import { SeatBar } from './SeatBar';

/** A card of figures under a small label. `accessory` goes opposite the label. */
export function StatCard({ label, accessory, style, children }) {
  return (
    <Card role="group" aria-label={label} style={[styles.card, style]}>
      <View style={styles.spread}>
        <Text variant="label" tone="faint" style={styles.shrink}>
          {label}
        </Text>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

export function CapacityCard({ stats: { sold, held, capacity } }) {
  const status = useOnline() ? <Tag icon="ellipse" label="Live" /> : <Tag mood="neutral" icon="pause" label="Paused" />;
  return (
    <StatCard label="Capacity" accessory={status}>
      <Text variant="title">
        {formatNumber(sold)}
        <Text variant="strong" tone="faint">
          {` of ${formatNumber(capacity)} sold`}
          {held > 0 && ` · ${formatNumber(held)} held`}
        </Text>
      </Text>
      <SeatBar label="Capacity used" sold={sold} held={held} total={capacity} />
    </StatCard>
  );
}

export function TotalsCards({ stats: { revenueMinor, currency, checkedIn, sold }, isFree }) {
  return (
    <View style={styles.totals}>
      <StatCard label="Revenue" style={styles.total}>
        <Text variant="heading">{isFree ? 'Free event' : formatMoney(revenueMinor, currency)}</Text>
      </StatCard>
      <StatCard label="Checked in" style={styles.total}>
        <Text variant="heading">{`${formatNumber(checkedIn)} of ${formatNumber(sold)}`}</Text>
      </StatCard>
    </View>
  );
}

export function TicketTypesCard({ stats: { ticketTypes, currency } }) {
  return (
    <StatCard label="Sold by type" style={styles.types}>
      {ticketTypes.map(({ id, name, priceMinor, sold, held, quantity }) => (
        <View key={id} style={styles.card}>
          <View style={styles.spread}>
            <Text variant="strong" style={styles.shrink}>
              {name}
              <Text variant="caption" tone="faint">
                {` · ${formatPrice(priceMinor, currency)}`}
              </Text>
            </Text>
            <Text tone="muted">{`${formatNumber(sold)}/${formatNumber(quantity)}`}</Text>
          </View>
          <SeatBar label={`${name} sold`} sold={sold} held={held} total={quantity} />
        </View>
      ))}
    </StatCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  types: { gap: space.md },
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.md },
  shrink: { flexShrink: 1 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  total: { flexGrow: 1, minWidth: '45%', gap: space.xs },
});
