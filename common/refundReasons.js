/** The buyer-facing explanation of each `refundReason`, shared by the app and the refund notice. */
export const REFUND_EXPLANATIONS = {
  late: 'Your payment arrived after your seats had been released.',
  wrong_amount: 'The amount paid did not match your order.',
  cancelled: 'The event was cancelled.',
  organiser: 'The organiser refunded your order, so its tickets no longer work.',
  at_paypal: 'The payment was returned at PayPal, so its tickets no longer work.',
};
