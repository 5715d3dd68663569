import { StyleSheet, View } from 'react-native';
import { useLocation } from '../../components/contexts/LocationContext';
import { useTheme } from '../../components/contexts/ThemeContext';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { corner, MOODS, space, TOUCH } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import { useTimeLeft } from './useTimeLeft';

/** Shows whether others can see the member now, and for how much longer. */
export function VisibilityChip({ onPress }) {
  const { colors } = useTheme();
  const { onMap, onMapUntil, broadcastLinks } = useMe();
  const { isPresenceSuppressed } = useLocation();
  const timeLeft = useTimeLeft(onMapUntil);

  // Without a fix an earlier presence may still be live, so only a state that deletes it counts as hidden.
  const isVisible = onMap && !isPresenceSuppressed;
  const visibleLabel = timeLeft ? `Visible · ${timeLeft}` : 'Visible';
  const { tone, fill } = isVisible ? MOODS.accent : MOODS.neutral;

  return (
    <Touchable accessibilityHint="Changes who can see you" onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
        <Icon name={isVisible ? 'eye' : 'eye-off'} size={16} tone={tone} />
        <Text variant="control" tone={tone} maxFontSizeMultiplier={1.2}>
          {isVisible ? visibleLabel : 'Hidden'}
        </Text>
        {isVisible && broadcastLinks && <Icon name="radio" size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: corner.pill,
  },
});
