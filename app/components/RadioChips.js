import { Chip, Chips } from './Chip';

/**
 * A radio group of chips that filters a list.
 * @param {{ label: string, options: { value: string, label: string }[], onChange: (value: string) => void }} props
 */
export function RadioChips({ label, options, value, onChange, style }) {
  return (
    <Chips role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Chips>
  );
}
