import { buildSelection, getInitialQuantities } from '../selection';

const NOW = new Date('2027-03-20T14:00:00Z');

const createType = (id, overrides) => ({ id, name: id, priceMinor: 1000, remaining: 50, ...overrides });
const createEvent = (ticketTypes, remaining = 100) => ({ remaining, ticketTypes });

test('free ticket types are excluded', () => {
  const event = createEvent([createType('free', { priceMinor: 0 }), createType('paid')]);

  expect(buildSelection(event, {}, [], NOW)).toMatchObject([{ ticketTypeId: 'paid' }]);
});

test('the limit of 10 tickets applies across types', () => {
  const event = createEvent([createType('stalls'), createType('balcony')]);

  expect(buildSelection(event, { stalls: 7, balcony: 2 }, [], NOW)).toMatchObject([{ maxQty: 8 }, { maxQty: 3 }]);
});

test('a quantity is reduced when fewer seats remain', () => {
  const event = createEvent([createType('stalls', { remaining: 2 })]);

  expect(buildSelection(event, { stalls: 5 }, [], NOW)).toMatchObject([{ qty: 2, maxQty: 2 }]);
});

test('seats in the buyer’s own hold count as available', () => {
  const event = createEvent([createType('stalls', { remaining: 0 })], 0);

  expect(buildSelection(event, {}, [{ ticketTypeId: 'stalls', qty: 2 }], NOW)).toMatchObject([{ maxQty: 2 }]);
});

test('the initial selection skips types that are sold out or outside their sales window', () => {
  const event = createEvent([
    createType('soldOut', { remaining: 0 }),
    createType('closed', { salesEnd: '2027-03-20T14:00:00Z' }),
    createType('upcoming', { salesStart: '2027-03-20T14:00:01Z' }),
    createType('open', { salesStart: '2027-03-20T14:00:00Z' }),
  ]);

  expect(getInitialQuantities(event, null, NOW)).toEqual({ open: 1 });
});
