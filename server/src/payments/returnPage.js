import { PAYMENT_RETURN_URL } from '@pinfolk/common/paymentReturn';
import { html, sendPage } from '../http/page.js';

/**
 * Sends the buyer back to the app, because PayPal documents only web return URLs. The page has a link for browsers that
 * block the automatic redirect. It changes no state: the app asks for the order's state afterwards.
 */
export function sendReturnPage(response) {
  response.set('Refresh', `0; url=${PAYMENT_RETURN_URL}`);
  sendPage(response, {
    title: 'Back to the app',
    body: html`<h1>Back to Pinfolk</h1>
      <p>Your order is waiting for you in the app.</p>
      <a class="button" href="${PAYMENT_RETURN_URL}">Return to the app</a>`,
  });
}
