import { createMemoryRealtime } from '../../../test/app/memoryRealtime';
import { subscribeToActivity } from '../activity';

test.each([
  ['message:new', { mine: false }, ['message']],
  ['message:new', { mine: true }, []],
  ['request:update', { status: 'pending', incoming: true }, ['request']],
  ['request:update', { status: 'pending', incoming: false }, []],
  ['request:update', { status: 'accepted', incoming: false }, ['acceptance']],
  ['request:update', { status: 'accepted', incoming: true }, []],
  ['request:update', { status: 'declined', incoming: false }, []],
  ['match:new', {}, ['match']],
])('%s with %j produces the activity types %j', (event, payload, expectedTypes) => {
  const realtime = createMemoryRealtime();
  const types = [];
  subscribeToActivity(realtime, ({ type }) => types.push(type));

  realtime.emit(event, payload);

  expect(types).toEqual(expectedTypes);
});

test('unsubscribing stops the activity', () => {
  const realtime = createMemoryRealtime();
  const listener = jest.fn();
  const unsubscribe = subscribeToActivity(realtime, listener);

  unsubscribe();
  realtime.emit('message:new', { mine: false });

  expect(listener).not.toHaveBeenCalled();
});
