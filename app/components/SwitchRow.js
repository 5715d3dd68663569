import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { corner, fixed } from '../constants/theme';
import { themedStyles } from './contexts/ThemeContext';
import { Row } from './Row';

const SLIDE = { transitionProperty: 'transform', transitionDuration: 140 };

/** A Row that is one large switch. Takes Row's props too. */
export function SwitchRow({ value, onChange, ...row }) {
  const styles = useStyles();
  const drawnSwitch = (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, SLIDE, { transform: [{ translateX: value ? 20 : 0 }] }]} />
    </View>
  );

  return (
    <Row
      role="switch"
      label={row.title}
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      trailing={drawnSwitch}
      {...row}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: corner.pill, backgroundColor: colors.track },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: corner.pill, backgroundColor: fixed.white },
}));
