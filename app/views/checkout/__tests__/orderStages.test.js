import { getStage } from '../orderStages';

test.each([
  ['unpaid', { status: 'held', payment: 'unpaid' }, null],
  ['declined', { status: 'held', payment: 'declined' }, null],
  ['processing', { status: 'held', payment: 'processing' }, null],
  ['processingLate', { status: 'expired', payment: 'processing' }, null],
  ['expired', { status: 'expired', payment: 'declined' }, null],
  ['confirming', { status: 'expired', payment: 'unpaid' }, 'confirming'],
  ['paid', { status: 'paid', payment: 'captured' }, 'approving'],
  ['refunding', { status: 'paid', payment: 'captured', refund: 'pending' }, null],
  ['refunded', { status: 'refunded', payment: 'captured', refund: 'refunded' }, 'confirming'],
])('the stage is %s for order %j and activity %s', (expectedStage, order, activity) => {
  expect(getStage(order, activity)).toBe(expectedStage);
});
