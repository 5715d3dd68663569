import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { useTheme } from '../../components/contexts/ThemeContext';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { corner, MOODS, space } from '../../constants/theme';

/** A card with one large status, above `children`. Without an `icon` it shows a spinner. */
export function StatusCard({ icon, mood, title, message, children }) {
  const { colors } = useTheme();
  const { tone, fill } = MOODS[mood];

  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.summary}>
        <View style={[styles.iconCircle, { backgroundColor: colors[fill] }]}>
          {icon ? <Icon name={icon} size={28} tone={tone} /> : <Spinner tone={tone} />}
        </View>
        <Text role="heading" aria-level={2} variant="heading" centred>
          {title}
        </Text>
        <Text tone="muted" centred>
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, paddingVertical: space.xl },
  summary: { alignItems: 'center', gap: space.sm },
  iconCircle: { width: 64, height: 64, alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
});
