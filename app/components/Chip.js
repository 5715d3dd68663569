import { View } from 'react-native';
import { corner, space, TOUCH } from '../constants/theme';
import { themedStyles } from './contexts/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A small pill. Given `selected` it is a checkbox, unless `role` makes it a radio. Takes Touchable's props too. */
export function Chip({ label, icon, selected, style, ...touchable }) {
  const styles = useStyles();
  const tone = selected ? 'card' : 'text';

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      label={label}
      style={[styles.chip, selected && styles.selected, style]}
      {...touchable}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="control" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays chips out in rows that wrap. */
export function Chips({ style, ...rest }) {
  return <View style={[useStyles().chips, style]} {...rest} />;
}

const useStyles = themedStyles(({ colors }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    minHeight: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
