import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { fixed, LIKE_GRADIENT } from '../../constants/theme';

/** A heart on a gradient circle of diameter `size`. */
export function HeartBadge({ size }) {
  return (
    <LinearGradient
      colors={LIKE_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.badge, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Icon name="heart" size={size / 2} tone={fixed.white} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
