import * as Linking from 'expo-linking';
import { links } from '../links';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(() => ({ remove: jest.fn() })) }));

test('onOpen passes the URL of an incoming link to the listener', () => {
  const listener = jest.fn();
  links.onOpen(listener);
  const [eventName, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({ url: 'pinfolk://e/1' });

  expect([eventName, listener.mock.calls]).toEqual(['url', [['pinfolk://e/1']]]);
});

test('the function that onOpen returns removes the subscription', () => {
  const unsubscribe = links.onOpen(jest.fn());

  unsubscribe();

  expect(Linking.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
