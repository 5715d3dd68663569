import { countCharacters } from '@pinfolk/common/schemas/fields';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { corner, space } from '../../constants/theme';
import { formatNumber } from '../../utils/format';
import { themedStyles } from '../contexts/ThemeContext';
import { Text } from '../Text';
import { TextInput } from '../TextInput';
import { FieldFrame } from './FieldFrame';

function Counter({ text, limit }) {
  const count = countCharacters(text);
  return (
    <Text variant="caption" tone={count > limit ? 'danger' : 'faint'}>
      {formatNumber(count)}/{formatNumber(limit)}
    </Text>
  );
}

/**
 * One text field of a form. Takes TextInput's props too.
 * @param {object} props
 * @param {import('react-hook-form').Control} props.control
 * @param {string} props.name
 * @param {string} props.label
 * @param {boolean} [props.labelHidden] Something beside the field already names it.
 * @param {string} [props.hint]
 * @param {number} [props.limit] Shows a count of characters. Text past it is kept, and refused on saving.
 */
export function TextField({ control, name, label, labelHidden, hint, limit, style, inputStyle, ...input }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [focused, setFocused] = useState(false);
  // A native TextInput ignores a `value` that is not a string.
  const text = String(value ?? '');

  return (
    <FieldFrame
      label={labelHidden ? undefined : label}
      hint={hint}
      error={fieldState.error?.message}
      counter={limit && <Counter text={text} limit={limit} />}
      style={style}
    >
      <TextInput
        ref={ref}
        aria-label={label}
        value={text}
        // iOS scrolls a form to a focused multiline input only if the input does not scroll by itself.
        scrollEnabled={false}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        style={[
          styles.input,
          input.multiline && styles.tall,
          focused && styles.focused,
          fieldState.error && styles.refused,
          inputStyle,
        ]}
        {...input}
      />
    </FieldFrame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: corner.md,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  tall: { minHeight: 88, textAlignVertical: 'top' },
  focused: { borderColor: colors.accentText },
  refused: { borderColor: colors.danger },
}));
