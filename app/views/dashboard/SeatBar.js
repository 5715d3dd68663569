import { View } from 'react-native';
import { themedStyles } from '../../components/contexts/ThemeContext';
import { corner } from '../../constants/theme';

/** The share of `total` seats that is sold, followed in a lighter shade by the share that is held. */
export function SeatBar({ label, sold, held, total }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={sold}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * sold) / total}%` }]} />
      <View style={[styles.fill, styles.held, { width: `${(100 * held) / total}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    height: 10,
    flexDirection: 'row',
    borderRadius: corner.pill,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  fill: { backgroundColor: colors.accent },
  held: { opacity: 0.4 },
}));
