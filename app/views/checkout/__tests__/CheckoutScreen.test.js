import { after, DAY, MINUTE } from '@pinfolk/common/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NO_ANSWER, refusal } from '../../../../test/app/answerRequests';
import { renderApp } from '../../../../test/app/renderApp';

jest.useFakeTimers();

const LINE = { ticketTypeId: 'type-1', name: 'Standard', priceMinor: 1000, qty: 1 };
const START_TIME = after(new Date(), DAY).toISOString();

const EVENT = {
  id: 'event-1',
  title: 'Rooftop Jazz Night',
  status: 'published',
  startAt: START_TIME,
  startLocal: START_TIME.slice(0, 16),
  tz: 'UTC',
  currency: 'USD',
  remaining: 5,
  ticketTypes: [{ id: LINE.ticketTypeId, name: LINE.name, priceMinor: LINE.priceMinor, remaining: 5 }],
};

/** Opens Checkout on an unpaid hold, from the launch toast, and continues to PayPal. */
async function resumeAndPay(handleCapture) {
  const order = {
    id: 'order-1',
    eventId: EVENT.id,
    status: 'held',
    payment: 'unpaid',
    lines: [LINE],
    currency: 'USD',
    heldUntil: after(new Date(), 10 * MINUTE).toISOString(),
    approveUrl: 'https://paypal.example/checkoutnow',
  };
  const requestApproval = jest.fn();
  await renderApp({
    services: { paymentApproval: { requestApproval } },
    handlers: {
      'GET /events/event-1': () => EVENT,
      'GET /me/holds': () => ({ items: [{ ...order }] }),
      'GET /orders/order-1': () => ({ ...order }),
      'POST /orders/order-1/capture': () =>
        requestApproval.mock.calls.length > 0 ? handleCapture(order) : { ...order },
    },
  });
  fireEvent.press(await screen.findByText('Your seats are still held'));
  const continueButton = await screen.findByText('Continue with PayPal');
  await act(async () => void fireEvent.press(continueButton));
}

test('a capture that fails with 502 is shown as processing', async () => {
  await resumeAndPay((order) => {
    order.payment = 'processing';
    return refusal(502, 'PayPal is not answering.');
  });

  expect(await screen.findByText('Payment processing')).toBeOnTheScreen();
});

test('a capture request that gets no response is retried', async () => {
  const handleCapture = jest.fn((order) => ({ ...Object.assign(order, { status: 'paid', payment: 'captured' }) }));
  await resumeAndPay(handleCapture.mockReturnValueOnce(NO_ANSWER));

  expect(
    await screen.findByText('Paid. Your tickets are ready.', {}, { timeout: 10_000, interval: 500 }),
  ).toBeOnTheScreen();
});
