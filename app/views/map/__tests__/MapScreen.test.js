import { moveBy, snapToCell } from '@pinfolk/common/geo';
import { MINUTE, SECOND } from '@pinfolk/common/time';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { refusal } from '../../../../test/app/answerRequests';
import { renderApp } from '../../../../test/app/renderApp';

jest.useFakeTimers();

const FIX = { lat: 41.883512, lng: -87.628534 };
const PERSON = { id: 'person-1', handle: 'Guest-2002', distanceBand: 'under 1 km', ...moveBy(FIX, 0.5, 0) };
const PROMOTION = { id: 'promotion-1', name: 'Crumb Bakery', category: 'food', ...moveBy(FIX, -0.5, 0) };

const MapView = ({ markers }) =>
  markers.map(({ key, label, onPress, renderContent }) => (
    <Pressable key={key} aria-label={label} onPress={onPress}>
      {renderContent()}
    </Pressable>
  ));

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const countRequests = (requests, signature) => requests.filter((request) => request === signature).length;

/** Renders the app for a visible member whose device has no fix until `reportFix` is called. */
async function renderWithoutFix({ permission = 'granted', handlers } = {}) {
  const location = { onPermission: jest.fn(() => jest.fn()), watch: jest.fn(() => jest.fn()) };
  const app = await renderApp({
    me: { onMap: true },
    services: { MapView, location },
    handlers: {
      'GET /nearby/people': () => ({ items: [PERSON] }),
      'GET /nearby/promotions': () => ({ items: [PROMOTION] }),
      ...handlers,
    },
  });
  act(() => location.onPermission.mock.lastCall[0](permission));
  return { ...app, reportFix: () => act(() => location.watch.mock.lastCall[0](FIX)) };
}

async function renderWithFix(options) {
  const app = await renderWithoutFix(options);
  app.reportFix();
  await screen.findByLabelText(PROMOTION.name);
  return app;
}

beforeEach(() => focusManager.setFocused(true));

test('a first fix after 40 s replaces "Finding you" and its place search with pins', async () => {
  const { reportFix } = await renderWithoutFix();
  await advanceTime(40 * SECOND);
  expect(screen.getByText('Finding you')).toBeOnTheScreen();
  expect(screen.getByLabelText('Choose a place')).toBeOnTheScreen();

  reportFix();
  expect(await screen.findByLabelText(PERSON.handle)).toBeOnTheScreen();
});

test('pins refresh after 30 s', async () => {
  const listPeople = jest.fn().mockReturnValue({ items: [PERSON] });
  await renderWithFix({ handlers: { 'GET /nearby/people': listPeople } });
  await screen.findByLabelText(PERSON.handle);
  listPeople.mockReturnValue({ items: [] });

  await advanceTime(29 * SECOND);
  expect(screen.getByLabelText(PERSON.handle)).toBeOnTheScreen();
  await advanceTime(2 * SECOND);
  expect(screen.queryByLabelText(PERSON.handle)).toBeNull();
});

test('switching off a layer removes only its pins', async () => {
  await renderWithFix();
  await screen.findByLabelText(PERSON.handle);
  fireEvent.press(screen.getByLabelText('People'));
  await advanceTime(SECOND);

  expect(screen.queryByLabelText(PERSON.handle)).toBeNull();
  expect(screen.getByLabelText(PROMOTION.name)).toBeOnTheScreen();
});

test('a heartbeat sends the cell over the socket each minute', async () => {
  const { realtime } = await renderWithFix();
  await advanceTime(MINUTE);

  expect(realtime.sent).toEqual([{ event: 'presence:update', payload: snapToCell(FIX) }]);
});

test('from entering the background, nothing is published until a new fix', async () => {
  const { realtime, requests, reportFix } = await renderWithFix();
  act(() => focusManager.setFocused(false));
  await advanceTime(2 * MINUTE);
  act(() => focusManager.setFocused(true));
  await advanceTime(SECOND);
  expect(realtime.sent).toEqual([]);
  expect(countRequests(requests, 'PUT /presence')).toBe(1);

  reportFix();
  await advanceTime(SECOND);
  expect(countRequests(requests, 'PUT /presence')).toBe(2);
});

test('a failed publish shows an error and is retried automatically', async () => {
  const publishPresence = jest.fn().mockReturnValueOnce(refusal(503, 'Unavailable'));
  await renderWithFix({ handlers: { 'PUT /presence': publishPresence } });
  expect(await screen.findByText('The map could not be refreshed.')).toBeOnTheScreen();

  await advanceTime(10 * SECOND);
  expect(await screen.findByLabelText(PERSON.handle)).toBeOnTheScreen();
});

test('a truncated layer shows a notice', async () => {
  await renderWithFix({ handlers: { 'GET /nearby/people': () => ({ items: [PERSON], more: true }) } });
  expect(await screen.findByText('Showing the nearest 100 people.')).toBeOnTheScreen();
});

test('approximate permission shows a notice', async () => {
  await renderWithFix({ permission: 'approximate' });
  expect(await screen.findByText(/only an approximate location/)).toBeOnTheScreen();
});
