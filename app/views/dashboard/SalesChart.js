import { View } from 'react-native';
import { themedStyles } from '../../components/contexts/ThemeContext';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { formatCount, HOUR_FORMAT } from '../../utils/format';
import { createWallClockFormatter } from '../../utils/wallClock';
import { StatCard } from './StatCards';

const formatDayAndMonth = createWallClockFormatter({ day: 'numeric', month: 'short' });

const BUCKET_FORMATTERS = {
  hour: createWallClockFormatter(HOUR_FORMAT),
  day: formatDayAndMonth,
  week: formatDayAndMonth,
  month: createWallClockFormatter({ month: 'short', year: 'numeric' }),
  year: createWallClockFormatter({ year: 'numeric' }),
};

function Caption({ children }) {
  return (
    <Text variant="caption" tone="faint">
      {children}
    </Text>
  );
}

/** @param {{ sales: { unit: keyof BUCKET_FORMATTERS, buckets: { startLocal: string, sold: number }[] } }} props */
export function SalesChart({ sales: { unit, buckets } }) {
  const styles = useStyles();
  if (buckets.length === 0) {
    return (
      <StatCard label="Sales over time">
        <Text tone="muted">The chart starts with your first ticket.</Text>
      </StatCard>
    );
  }

  const formatBucket = ({ startLocal }) => BUCKET_FORMATTERS[unit](startLocal);
  const maxSold = Math.max(1, ...buckets.map((bucket) => bucket.sold));
  const description = buckets.map((bucket) => `${formatBucket(bucket)}: ${bucket.sold}`).join(', ');

  return (
    <StatCard label={`Sales by ${unit}`} accessory={<Caption>Best: {formatCount(maxSold, 'ticket')}</Caption>}>
      <View accessible role="img" aria-label={description} style={styles.bars}>
        {buckets.map(({ sold }, index) => (
          <View
            key={index}
            style={[styles.bar, sold === 0 && styles.empty, { height: `${(100 * sold) / maxSold}%` }]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        <Caption>{formatBucket(buckets[0])}</Caption>
        <Caption>{formatBucket(buckets.at(-1))}</Caption>
      </View>
    </StatCard>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bars: { height: 72, flexDirection: 'row', alignItems: 'flex-end', gap: space.xs, marginTop: space.xs },
  bar: { flex: 1, minHeight: 4, borderRadius: 4, backgroundColor: colors.accent },
  empty: { backgroundColor: colors.line },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
