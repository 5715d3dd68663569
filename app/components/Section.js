import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { Text } from './Text';

/** A titled part of a screen, with an optional `note` under it. */
export function Section({ title, note, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="label" tone="faint">
        {title}
      </Text>
      {children}
      {Boolean(note) && (
        <Text variant="caption" tone="faint">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
