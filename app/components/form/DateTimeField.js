import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { formatDayAndTime } from '../../utils/eventTimes';
import { createWallClockFormatter } from '../../utils/wallClock';
import { InlineDatePicker } from '../InlineDatePicker';
import { PickerField } from './PickerField';

const formatDate = createWallClockFormatter({ day: 'numeric', month: 'long', year: 'numeric' });

/**
 * A form field whose value is a wall-clock time (`2027-03-20T19:00`), a date (`2027-03-20`) with `dateOnly`, or null.
 * @param {object} props
 * @param {string} [props.initialValue] Where the picker opens while the field is null. Required if it can be null.
 * @param {boolean} [props.clearable]
 * @param {(value: string, previousValue: string | null) => void} [props.onChange] Called after a value is picked.
 */
export function DateTimeField({ control, name, label, dateOnly, initialValue, clearable, onChange, ...pickerField }) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = dateOnly ? formatDate : formatDayAndTime;

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function handleChange(value) {
    field.onChange(value);
    onChange?.(value, field.value);
  }

  function handleClear() {
    field.onChange(null);
    setIsOpen(false);
  }

  return (
    <PickerField
      label={label}
      icon="calendar"
      placeholder={dateOnly ? 'Choose a date' : 'Choose a date and time'}
      valueText={field.value && formatValue(field.value)}
      error={fieldState.error?.message}
      onPress={togglePicker}
      onClear={clearable ? handleClear : undefined}
      {...pickerField}
    >
      {isOpen && (
        <InlineDatePicker
          label={label}
          value={field.value || initialValue}
          dateOnly={dateOnly}
          onChange={handleChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
}
