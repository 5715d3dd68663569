import { StyleSheet, View } from 'react-native';
import { corner, MOODS, space } from '../constants/theme';
import { useTheme } from './contexts/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';

/** @param {{ icon?: string, mood?: keyof MOODS }} props A sentence or two that should not be missed. */
export function Notice({ icon = 'information-circle', mood = 'accent', style, children, ...rest }) {
  const { colors } = useTheme();
  const { tone, fill } = MOODS[mood];

  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }, style]} {...rest}>
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: corner.md },
  words: { flex: 1, fontWeight: '600' },
});
