import * as WebBrowser from 'expo-web-browser';
import { paymentApproval } from '../paymentApproval';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(async () => ({ type: 'dismiss' })) }));

const APPROVE_URL = 'https://paypal.example/checkoutnow?token=5O190127TN364715T';

test('requestApproval opens an auth session that ends at the app scheme', async () => {
  await paymentApproval.requestApproval(APPROVE_URL);

  expect(WebBrowser.openAuthSessionAsync).toHaveBeenCalledWith(APPROVE_URL, 'pinfolk://paypal', {
    showInRecents: true,
  });
});
