import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { corner, space } from '../constants/theme';
import { Button } from './Button';
import { useTheme } from './contexts/ThemeContext';
import { Icon } from './Icon';
import { Sky } from './Sky';
import { Text } from './Text';

// In a shorter window, the illustration would push the action under the tab bar.
const MIN_HEIGHT_FOR_ILLUSTRATION = 700;

function Illustration({ icon }) {
  const { floating } = useTheme();
  return (
    <View style={styles.illustration}>
      <Sky stars={22} />
      <View style={[styles.disc, floating]}>
        <Icon name={icon} size={30} tone="accentText" />
      </View>
    </View>
  );
}

/**
 * Says why there is nothing to show, and offers the next step.
 * @param {{ icon: string, title: string, message?: string, action?: Parameters<typeof Button>[0] }} props
 */
export function EmptyState({ icon, title, message, action, children }) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_ILLUSTRATION;

  return (
    <View style={[styles.empty, isCompact && styles.compact]}>
      {isCompact ? <Icon name={icon} size={36} tone="accentText" /> : <Illustration icon={icon} />}
      <Text role="heading" aria-level={2} variant="heading" centred>
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="muted" centred style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const centre = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  empty: { ...centre, flexGrow: 1, gap: space.sm, padding: space.xl },
  compact: { paddingHorizontal: space.lg, paddingVertical: 0 },
  illustration: {
    ...centre,
    width: 128,
    height: 128,
    marginBottom: space.md,
    borderRadius: corner.pill,
    overflow: 'hidden',
  },
  disc: { ...centre, width: 64, height: 64, borderRadius: corner.pill },
  message: { maxWidth: 300 },
  action: { minWidth: 180, marginTop: space.md },
});
