import { setServerTime } from '../../services/serverTime';
import { formatEventHours, formatPinLabel } from '../eventTimes';
import { getDeviceWallClock } from '../wallClock';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));

// The zone is at UTC-09:30, an offset that no other zone has.
const EVENT = {
  tz: 'Pacific/Marquesas',
  startAt: '2027-01-16T05:45:00.000Z',
  endAt: '2027-01-16T08:30:00.000Z',
  startLocal: '2027-01-15T20:15',
  endLocal: '2027-01-15T23:00',
};

const formatStart = (options) => new Date(2027, 0, 15, 20, 15).toLocaleString(undefined, options);
const START_TIME = formatStart({ hour: 'numeric', minute: '2-digit', hourCycle: 'h23' });

test('the hours are shown in the zone of the event', () => {
  expect(formatEventHours(EVENT)).toContain(`${START_TIME} to`);
});

test('the zone is named when it differs from the device zone', () => {
  expect(formatEventHours(EVENT)).toMatch(/, Marquesas time$/);
});

test('the zone is not named when the device shows the same time', () => {
  expect(formatEventHours({ ...EVENT, startLocal: getDeviceWallClock(EVENT.startAt) })).not.toContain('Marquesas');
});

test.each([
  ['after the start', '2027-01-16T06:00Z', 'Now'],
  ['on the same day at the venue', '2027-01-15T10:00Z', START_TIME],
  ['on the previous day at the venue', '2027-01-15T09:00Z', formatStart({ weekday: 'short' })],
  ['a week earlier', '2027-01-08T12:00Z', formatStart({ day: 'numeric', month: 'short' })],
])('the pin label %s', (_description, now, expected) => {
  setServerTime(Date.parse(now));
  expect(formatPinLabel(EVENT)).toBe(expected);
});
