const INPUT_STYLE = {
  minHeight: 44,
  padding: '0 12px',
  border: '1px solid grey',
  borderRadius: 16,
  font: '16px system-ui',
};

/** @param {import('@pinfolk/app/services/device/DatePicker').DatePickerProps} props */
export function DatePicker({ label, value, dateOnly, isNight, onChange }) {
  // A phone's picker always holds a valid date, so incomplete input is not reported.
  function handleChange({ target }) {
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <input
      autoFocus
      required
      aria-label={`Choose: ${label}`}
      type={dateOnly ? 'date' : 'datetime-local'}
      min={dateOnly ? '1900-01-01' : '1900-01-01T00:00'}
      max={dateOnly ? '2100-12-31' : '2100-12-31T23:59'}
      defaultValue={value}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme: isNight ? 'dark' : 'light' }}
    />
  );
}
