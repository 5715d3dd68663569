import { StyleSheet, View } from 'react-native';
import { corner, MOODS, space } from '../constants/theme';
import { useTheme } from './contexts/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';

/** @param {{ label: string, icon?: string, mood?: keyof MOODS }} props A status in a word or two. */
export function Tag({ label, icon, mood = 'accent', style }) {
  const { colors } = useTheme();
  const { tone, fill } = MOODS[mood];

  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="control" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
  },
});
