/** The app link that ends a PayPal approval session. The server's return and cancel pages redirect to it. */
export const PAYMENT_RETURN_URL = 'pinfolk://paypal';
