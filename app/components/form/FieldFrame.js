import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Text } from '../Text';
import { useInvalidFieldRef } from './FormBody';

/** A field's label above it, and below it the error (or else the hint) and any `counter`. */
export function FieldFrame({ label, hint, error, counter, style, children }) {
  const viewRef = useInvalidFieldRef(Boolean(error));

  return (
    <View ref={viewRef} style={[styles.frame, style]}>
      {Boolean(label) && (
        <Text variant="control" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error || hint || counter) && (
        <View style={styles.foot}>
          <Text
            role={error ? 'alert' : undefined}
            variant="caption"
            tone={error ? 'danger' : 'faint'}
            style={styles.remark}
          >
            {error ?? hint}
          </Text>
          {counter}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  foot: { flexDirection: 'row', gap: space.md },
  remark: { flex: 1 },
});
