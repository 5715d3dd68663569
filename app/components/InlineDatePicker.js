import { Button } from './Button';
import { useServices } from './contexts/ServicesContext';
import { useTheme } from './contexts/ThemeContext';

/**
 * The DatePicker service with a Done button. Done also reports `value`, because a wheel that was never turned does not.
 * @param {import('../services/device/DatePicker').DatePickerProps} props
 */
export function InlineDatePicker(props) {
  const { DatePicker } = useServices();
  const { isNight } = useTheme();

  function handleDone() {
    props.onChange(props.value);
    props.onClose();
  }

  return (
    <>
      <DatePicker {...props} isNight={isNight} />
      <Button small kind="soft" label="Done" onPress={handleDone} />
    </>
  );
}
