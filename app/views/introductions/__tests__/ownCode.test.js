import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/app/renderApp';

jest.useFakeTimers();

const TTL_MS = 3000;

test('an expired code is hidden until the member asks for a new one', async () => {
  const issueCode = () => ({ code: `code-${Date.now()}`, expiresAt: new Date(Date.now() + TTL_MS).toISOString() });
  await renderApp({ handlers: { 'POST /introductions/code': issueCode } });
  fireEvent.press(screen.getByLabelText('Me'));
  fireEvent.press(await screen.findByText('Connect by QR'));
  await screen.findByLabelText('Your QR code');

  await act(() => jest.advanceTimersByTimeAsync(2 * TTL_MS));
  expect(screen.queryByLabelText('Your QR code')).toBeNull();

  fireEvent.press(screen.getByLabelText('Show a new code'));
  expect(await screen.findByLabelText('Your QR code')).toBeOnTheScreen();
});
