import { View } from 'react-native';
import { corner, space, TOUCH } from '../constants/theme';
import { Badge } from './Badge';
import { themedStyles } from './contexts/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * Switches between a few views of one screen.
 * @param {object} props
 * @param {{ value: unknown, label: string, badge?: number }[]} props.options
 * @param {boolean} [props.floating] It sits over a map, and not in a header or a card.
 */
export function Segmented({ label, options, value, onChange, floating, style }) {
  const styles = useStyles();

  return (
    <View role="tablist" aria-label={label} style={[styles.track, floating && styles.floating, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && (floating ? styles.selectedFloating : styles.selected)]}
          >
            <Text
              variant="control"
              tone={selected ? 'accentText' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
            <Badge count={option.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, floating, isNight, raised }) => ({
  track: { flexDirection: 'row', padding: 2, borderRadius: corner.pill, backgroundColor: colors.well },
  floating,
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: corner.pill,
  },
  selected: isNight ? { backgroundColor: colors.accentSoft } : raised,
  selectedFloating: { backgroundColor: colors.accentSoft },
}));
