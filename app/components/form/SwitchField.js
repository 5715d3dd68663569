import { useController } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow';

/** A form field that is on or off, with `whenOn` or `whenOff` as its subtitle. Takes Row's props too. */
export function SwitchField({ control, name, whenOn, whenOff, ...row }) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      value={field.value}
      onChange={(on) => void field.onChange(on)}
      subtitle={field.value ? whenOn : whenOff}
      {...row}
    />
  );
}
