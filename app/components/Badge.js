import { StyleSheet, View } from 'react-native';
import { corner, fixed } from '../constants/theme';
import { Text } from './Text';

/** A count of things that wait. It draws nothing for none. */
export function Badge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tiny" tone={fixed.white} maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: corner.pill,
    backgroundColor: fixed.red,
  },
});
