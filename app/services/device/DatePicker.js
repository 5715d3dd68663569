import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { parseWallClock, toWallClock } from '../../utils/wallClock';

/**
 * @typedef {object} DatePickerProps
 * @property {string} label
 * @property {import('../../utils/wallClock').WallClock} value
 * @property {boolean} [dateOnly]
 * @property {boolean} [isNight]
 * @property {(value: import('../../utils/wallClock').WallClock) => void} onChange
 * @property {() => void} onClose Called when the picker has closed itself and should be unmounted.
 */

// The pickers work in UTC, so that a clock change in the device's zone cannot shift a time meant for another zone.
const PICKER_ZONE = 'UTC';

function IosWheel({ label, value, dateOnly, isNight, onChange }) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="spinner"
      mode={dateOnly ? 'date' : 'datetime'}
      themeVariant={isNight ? 'dark' : 'light'}
      timeZoneName={PICKER_ZONE}
      value={parseWallClock(value)}
      onValueChange={(_event, date) => onChange(toWallClock(date, { dateOnly }))}
    />
  );
}

/** Resolves with the chosen Date, or with undefined when the dialog is dismissed. */
const openAndroidDialog = (mode, value) =>
  new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: PICKER_ZONE,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(undefined),
      onError: reject,
    });
  });

/** Android has no combined picker, so a date dialog is followed by a time dialog. */
function AndroidDialogs({ value, dateOnly, onChange, onClose }) {
  const showDialogs = useEffectEvent(async () => {
    try {
      let date = await openAndroidDialog('date', parseWallClock(value));
      if (date && !dateOnly) date = await openAndroidDialog('time', date);
      if (date) onChange(toWallClock(date, { dateOnly }));
    } finally {
      onClose();
    }
  });

  useEffect(() => {
    showDialogs();
  }, []);

  return null;
}

/**
 * The platform's date picker, open while it is mounted.
 * @type {React.ComponentType<DatePickerProps>}
 */
export const DatePicker = Platform.OS === 'ios' ? IosWheel : AndroidDialogs;
