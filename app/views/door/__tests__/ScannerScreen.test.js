import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, Vibration } from 'react-native';
import { createDoorList } from '../../../../test/app/doorFixtures';
import { renderApp } from '../../../../test/app/renderApp';

jest.useFakeTimers();

const EVENT = {
  id: 'event',
  title: 'Rooftop Jazz Night',
  tz: 'UTC',
  startAt: '2024-01-15T20:00:00Z',
  startLocal: '2024-01-15T20:00',
};

const QrCamera = () => null;

const getCameraProps = () => screen.UNSAFE_getByType(QrCamera).props;

/** Opens the scanner as door staff. The server's result for a code is the code itself. */
async function openScanner(services) {
  await renderApp({
    services: { QrCamera, ...services },
    handlers: {
      'GET /me/staffed-events': () => ({ items: [EVENT] }),
      'GET /events/event/door-list': () => createDoorList(EVENT.id, []),
      'GET /events/event/door-counts': () => ({ sold: 2, checkedIn: 0, conflictCount: 0 }),
      'POST /events/event/check-ins': ({ body }) => ({ result: body.code, checkedInAt: EVENT.startAt }),
    },
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Events' }));
  fireEvent.press(await screen.findByText('Hosting'));
  fireEvent.press(await screen.findByText(EVENT.title));
  await screen.findByText('Works with no signal');
}

test('green, amber and red verdicts vibrate once, twice and three times', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  await openScanner();

  for (const result of ['valid', 'already_used', 'cancelled']) {
    await act(async () => getCameraProps().onCode(result));
    fireEvent.press(await screen.findByText('Scan next'));
  }

  const entriesPerPulse = Platform.OS === 'ios' ? 1 : 2;
  expect(vibrate.mock.calls.map(([pattern]) => pattern.length / entriesPerPulse)).toEqual([1, 2, 3]);
});

test('the torch switch turns the camera’s torch on', async () => {
  await openScanner();
  fireEvent.press(screen.getByLabelText('Torch'));
  expect(getCameraProps().isTorchOn).toBe(true);
});

test('the camera starts when the app returns from the settings with permission granted', async () => {
  const getStatus = jest.fn().mockResolvedValue('blocked');
  await openScanner({ cameraPermission: { getStatus } });
  expect(screen.getByText('Open settings')).toBeOnTheScreen();

  await act(async () => focusManager.setFocused(false));
  getStatus.mockResolvedValue('granted');
  await act(async () => focusManager.setFocused(true));

  expect(await screen.findByLabelText('Torch')).toBeOnTheScreen();
});
