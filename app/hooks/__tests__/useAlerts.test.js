import { DAY } from '@pinfolk/common/time';
import { createLocalPushChannel } from '@pinfolk/dev-app/localPushChannel';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { refusal } from '../../../test/app/answerRequests';
import { createMemoryAlerts } from '../../../test/app/memoryAlerts';
import { renderApp } from '../../../test/app/renderApp';

const ALL_ENABLED = { messages: true, requests: true, matches: true, reminders: true, unreadEmail: false };
const WITH_PUSH_CHANNEL = { createPushChannel: createLocalPushChannel };
const INCOMING_REQUEST = { id: 'r1', source: 'map', status: 'pending', incoming: true };
const DATING_MESSAGE = { id: 'm1', conversationId: 'c1', seq: 1, source: 'dating', mine: false, body: 'Dinner?' };
const TICKET = {
  id: 't1',
  eventId: 'e1',
  status: 'valid',
  event: { id: 'e1', title: 'Rooftop Jazz', mode: 'in_person', startAt: new Date(Date.now() + DAY).toISOString() },
};

jest.useFakeTimers();

afterEach(() => act(() => focusManager.setFocused(undefined)));

const flushQueries = () => act(() => jest.advanceTimersByTimeAsync(10));

async function renderWithAlerts({ settings, tickets = [], services: serviceOverrides, handlers } = {}) {
  const { realtime, services } = await renderApp({
    services: serviceOverrides,
    handlers: {
      'GET /me/alerts': () => ({ ...ALL_ENABLED, ...settings }),
      'GET /tickets': () => ({ items: tickets }),
      ...handlers,
    },
  });
  await flushQueries();
  return { alerts: services.alerts, emitEvent: (event, payload) => act(async () => realtime.emit(event, payload)) };
}

async function toggleSetting(name) {
  fireEvent.press(screen.getByLabelText('Me'));
  fireEvent.press(await screen.findByText('Settings'));
  fireEvent.press(await screen.findByText('Notifications'));
  fireEvent.press(await screen.findByLabelText(name));
  await flushQueries();
}

test('with no PushChannel, a request shows a banner and no system notification', async () => {
  const { alerts, emitEvent } = await renderWithAlerts();

  await emitEvent('request:update', INCOMING_REQUEST);

  expect(screen.getByText('New chat request')).toBeOnTheScreen();
  expect(alerts.shownAlerts).toEqual([]);
});

test('with a PushChannel, a request shows a system notification and no banner', async () => {
  const { alerts, emitEvent } = await renderWithAlerts({ services: WITH_PUSH_CHANNEL });

  await emitEvent('request:update', INCOMING_REQUEST);

  expect(alerts.shownAlerts).toMatchObject([{ title: 'New chat request' }]);
  expect(screen.queryByText('New chat request')).toBeNull();
});

test('a disabled setting suppresses its own kind of alert only', async () => {
  const { alerts, emitEvent } = await renderWithAlerts({ services: WITH_PUSH_CHANNEL, settings: { messages: false } });

  await emitEvent('message:new', DATING_MESSAGE);
  await emitEvent('request:update', INCOMING_REQUEST);

  expect(alerts.shownAlerts).toMatchObject([{ title: 'New chat request' }]);
});

test('notifications in the background contain no message text, name or mention of dating', async () => {
  const { alerts, emitEvent } = await renderWithAlerts({ services: WITH_PUSH_CHANNEL });
  act(() => focusManager.setFocused(false));

  await emitEvent('match:new', { conversationId: 'c1', peer: { name: 'Wren' } });
  await emitEvent('message:new', DATING_MESSAGE);

  expect(alerts.shownAlerts).toHaveLength(2);
  expect(JSON.stringify(alerts.shownAlerts)).not.toMatch(/Dinner|Wren|dating|match/i);
});

test('the first valid ticket requests the permission and schedules a reminder', async () => {
  const services = { alerts: createMemoryAlerts('undetermined') };

  const { alerts } = await renderWithAlerts({ services, tickets: [TICKET] });
  await flushQueries();

  expect(alerts.reminders).toMatchObject([{ title: 'Rooftop Jazz' }]);
});

test('switching reminders off cancels the scheduled ones', async () => {
  const { alerts } = await renderWithAlerts({ tickets: [TICKET] });
  expect(alerts.reminders).toHaveLength(1);

  await toggleSetting('Event reminders');

  expect(alerts.reminders).toEqual([]);
});

test('a switch reverts when the server rejects the change', async () => {
  await renderWithAlerts({ handlers: { 'PATCH /me/alerts': () => refusal(503, 'Try again soon') } });

  await toggleSetting('Messages');

  expect(screen.getByText('Try again soon')).toBeOnTheScreen();
  expect(screen.getByLabelText('Messages')).toBeChecked();
});
