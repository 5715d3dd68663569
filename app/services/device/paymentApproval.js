import { PAYMENT_RETURN_URL } from '@pinfolk/common/paymentReturn';
import * as WebBrowser from 'expo-web-browser';

/**
 * @typedef {object} PaymentApproval
 * @property {(approveUrl: string) => Promise<void>} requestApproval Opens PayPal's page, and resolves when it closes. It
 *   returns no result, because the browser can report a cancellation after a real payment: ask the server instead.
 */

/** @type {PaymentApproval} */
export const paymentApproval = {
  async requestApproval(approveUrl) {
    // Without `showInRecents`, Android closes the page when the buyer switches apps to read a verification code.
    await WebBrowser.openAuthSessionAsync(approveUrl, PAYMENT_RETURN_URL, { showInRecents: true });
  },
};
