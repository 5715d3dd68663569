import { View } from 'react-native';
import { corner, space } from '../../constants/theme';
import { themedStyles } from '../contexts/ThemeContext';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';

/**
 * A field that looks like a text input and opens a picker when pressed. `children` render below it.
 * @param {object} props
 * @param {string} [props.valueText] The current value. Without it, `placeholder` is shown.
 * @param {() => unknown} props.onPress
 * @param {() => void} [props.onClear] Adds a clear button while there is a value.
 */
export function PickerField({ label, hint, error, icon, valueText, placeholder, onPress, onClear, children }) {
  const styles = useStyles();
  const displayText = valueText || placeholder;
  const canClear = Boolean(onClear && valueText);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={[styles.box, error && styles.invalid]}>
        <Touchable label={`${label}: ${displayText}`} onPress={onPress} style={styles.button}>
          <Icon name={icon} size={18} tone="accentText" />
          <Text tone={valueText ? 'text' : 'faint'} style={styles.value}>
            {displayText}
          </Text>
          {!canClear && <Icon name="chevron-down" size={16} tone="faint" />}
        </Touchable>
        {canClear && <IconButton kind="plain" icon="close-circle" label={`Clear ${label}`} onPress={onClear} />}
      </View>
      {children}
    </FieldFrame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.md,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  invalid: { borderColor: colors.danger },
  button: {
    flex: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
  value: { flex: 1, fontSize: 16, fontWeight: '400' },
}));
