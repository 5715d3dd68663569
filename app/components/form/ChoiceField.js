import { useController } from 'react-hook-form';
import { Chip, Chips } from '../Chip';
import { FieldFrame } from './FieldFrame';

/**
 * A form field that is one of a few chips or, when `multiple`, an array of them.
 * @param {{ options: { value: unknown, label: string, icon?: string }[], multiple?: boolean, clearable?: boolean }} props
 */
export function ChoiceField({ control, name, label, labelHidden, hint, options, multiple, clearable }) {
  const { field, fieldState } = useController({ control, name });
  const isChosen = (value) => (multiple ? field.value.includes(value) : field.value === value);

  function choose(value) {
    if (!multiple) field.onChange(clearable && isChosen(value) ? null : value);
    else field.onChange(isChosen(value) ? field.value.filter((other) => other !== value) : [...field.value, value]);
  }

  return (
    <FieldFrame label={labelHidden ? undefined : label} hint={hint} error={fieldState.error?.message}>
      <Chips role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map(({ value, ...chip }) => (
          <Chip
            key={chip.label}
            role={multiple ? 'checkbox' : 'radio'}
            selected={isChosen(value)}
            onPress={() => choose(value)}
            {...chip}
          />
        ))}
      </Chips>
    </FieldFrame>
  );
}
