import { Platform, Vibration } from 'react-native';
import { fixed } from '../../constants/theme';
import { formatListAge, formatTimeAndDay } from './formatDoorTimes';

// One, two and three pulses. An Android pattern alternates pauses and pulses. An iOS pattern lists only the delay
// before each pulse, whose length is fixed.
const GREEN = { background: fixed.green, foreground: fixed.white, vibration: { ios: [0], default: [0, 80] } };
const AMBER = {
  background: fixed.amber,
  foreground: fixed.onAmber,
  vibration: { ios: [0, 600], default: [0, 200, 150, 200] },
};
const RED = {
  background: fixed.red,
  foreground: fixed.white,
  vibration: { ios: [0, 600, 600], default: [0, 400, 150, 400, 150, 400] },
};

const RESULTS = {
  valid: { ...GREEN, icon: 'checkmark-sharp', title: 'Valid ticket', getMessage: () => 'Now checked in' },
  already_used: {
    ...AMBER,
    icon: 'alert',
    title: 'Already used',
    getMessage: ({ checkedInAt }) => `Checked in at ${formatTimeAndDay(checkedInAt)}`,
  },
  wrong_event: { ...RED, icon: 'calendar', title: 'Wrong event', getMessage: () => 'This ticket is for another event' },
  cancelled: { ...RED, icon: 'ban', title: 'Cancelled', getMessage: () => 'This ticket was cancelled or refunded' },
  invalid: { ...RED, icon: 'close', title: 'Invalid ticket', getMessage: () => 'No ticket here has this code' },
  not_listed: {
    ...RED,
    icon: 'help',
    title: 'Not on the list',
    getMessage: (verdict, list) => `List saved ${formatListAge(list)}`,
    note: 'A ticket booked since then can only be checked with a signal.',
  },
};

/** Returns the colours, `icon`, `title`, `message` and `detail` of a verdict. `list` is the saved list. */
export function describeVerdict(verdict, list) {
  const { background, foreground, icon, title, getMessage, note } = RESULTS[verdict.result];
  const detail = note ?? [verdict.name, verdict.typeName].filter(Boolean).join(' · ');
  return { background, foreground, icon, title, message: getMessage(verdict, list), detail };
}

export const vibrateForResult = (result) => Vibration.vibrate(Platform.select(RESULTS[result].vibration));
