import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { themedStyles } from '../../components/contexts/ThemeContext';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { formatCount } from '../../utils/format';
import { StatCard } from './StatCards';

const DAY_FORMAT = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });

const BUCKET_FORMATS = {
  hour: new Intl.DateTimeFormat(undefined, { hour: 'numeric' }),
  day: DAY_FORMAT,
  week: DAY_FORMAT,
  month: new Intl.DateTimeFormat(undefined, { month: 'short', year: 'numeric' }),
  year: new Intl.DateTimeFormat(undefined, { year: 'numeric' }),
};

function Caption({ children }) {
  return (
    <Text variant="caption" tone="faint">
      {children}
    </Text>
  );
}

/** @param {{ sales: { unit: keyof BUCKET_FORMATS, buckets: { startLocal: string, sold: number }[] } }} props */
export function SalesChart({ sales: { unit, buckets } }) {
  const styles = useStyles();
  if (buckets.length === 0) {
    return (
      <StatCard label="Sales over time">
        <Text tone="muted">The chart starts with your first ticket.</Text>
      </StatCard>
    );
  }

  const formatBucket = ({ startLocal }) => BUCKET_FORMATS[unit].format(parseISO(startLocal));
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
