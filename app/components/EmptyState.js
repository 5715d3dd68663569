import { StyleSheet, View } from 'react-native';
import { corner, space } from '../constants/theme';
import { Button } from './Button';
import { useTheme } from './contexts/ThemeContext';
import { Icon } from './Icon';
import { Sky } from './Sky';
import { Text } from './Text';

/**
 * Says why there is nothing to show, and offers the next step.
 * @param {{ icon: string, title: string, message?: string, action?: Parameters<typeof Button>[0] }} props
 */
export function EmptyState({ icon, title, message, action, children }) {
  const { floating } = useTheme();

  return (
    <View style={styles.empty}>
      <View style={styles.porthole}>
        <Sky stars={22} />
        <View style={[styles.disc, floating]}>
          <Icon name={icon} size={30} tone="accentText" />
        </View>
      </View>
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
  porthole: {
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
