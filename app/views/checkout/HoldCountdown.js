import { HOLD_DURATION_MS } from '@pinfolk/common/schemas/orders';
import { View } from 'react-native';
import { themedStyles } from '../../components/contexts/ThemeContext';
import { Text } from '../../components/Text';
import { corner, space } from '../../constants/theme';
import { formatCountdown } from '../../utils/format';

export function HoldCountdown({ remainingMs }) {
  const styles = useStyles();
  const clampedMs = Math.min(HOLD_DURATION_MS, Math.max(0, remainingMs));

  return (
    <View accessible role="timer" style={styles.countdown}>
      <View style={styles.labels}>
        <Text variant="control" tone="muted">
          Seats held for
        </Text>
        <Text variant="strong" style={styles.time}>
          {formatCountdown(clampedMs)}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * clampedMs) / HOLD_DURATION_MS}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  countdown: { gap: space.sm },
  labels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  time: { fontVariant: ['tabular-nums'] },
  track: { height: 8, borderRadius: corner.pill, backgroundColor: colors.line },
  fill: { height: '100%', borderRadius: corner.pill, backgroundColor: colors.accent },
}));
