import { REFUND_EXPLANATIONS } from '@pinfolk/common/refundReasons';

/** @typedef {keyof typeof STAGES} Stage */

const STAGES = {
  approving: {
    icon: 'logo-paypal',
    mood: 'accent',
    title: 'Waiting for PayPal',
    message: 'Approve the payment there, and you will come straight back.',
  },
  confirming: { mood: 'accent', title: 'Confirming your payment', message: 'This usually takes a few seconds.' },
  paid: { icon: 'checkmark', mood: 'success', title: 'You are going', message: 'Fetching your tickets.' },
  unpaid: {
    icon: 'pause',
    mood: 'accent',
    title: 'Payment not finished',
    message: 'You have not been charged. You can still pay while your seats are held.',
  },
  declined: {
    icon: 'card',
    mood: 'danger',
    title: 'Payment declined',
    message: 'You were not charged. Try again, and choose another way to pay at PayPal.',
  },
  processing: {
    icon: 'hourglass',
    mood: 'warning',
    title: 'Payment processing',
    message:
      'PayPal has not confirmed it yet, so do not pay again. If it clears while your seats are held, you get your tickets. If it clears later, you get a full refund.',
  },
  processingLate: {
    icon: 'hourglass',
    mood: 'warning',
    title: 'Payment took too long',
    message:
      'PayPal did not confirm it in time, so your seats were released. If you are charged, you will get a full refund.',
  },
  expired: {
    icon: 'time',
    mood: 'neutral',
    title: 'Your seats were released',
    message: 'You were not charged. Start again to hold new seats.',
  },
  refunding: {
    icon: 'arrow-undo',
    mood: 'warning',
    title: 'Refund on its way',
    message: 'We are returning your payment in full, and will write when it is done.',
  },
  refunded: {
    icon: 'arrow-undo',
    mood: 'success',
    title: 'Payment refunded',
    message: 'The full amount can take a few days to reach your card or bank.',
  },
};

/**
 * Returns the stage to show for `order`. A final state on the server takes precedence over `activity`.
 * @param {'approving' | 'confirming' | null} activity What the app is currently doing.
 * @returns {Stage}
 */
export function getStage(order, activity) {
  if (order.refund) return order.refund === 'refunded' ? 'refunded' : 'refunding';
  if (order.status === 'paid') return 'paid';
  if (activity) return activity;
  if (order.payment === 'processing') return order.status === 'held' ? 'processing' : 'processingLate';
  if (order.status !== 'held') return 'expired';
  return order.payment === 'declined' ? 'declined' : 'unpaid';
}

/** Returns the `icon`, `mood`, `title` and `message` of `stage`. */
export function describeStage(stage, { refundReason }) {
  const description = STAGES[stage];
  if (!refundReason) return description;
  return { ...description, message: `${REFUND_EXPLANATIONS[refundReason]} ${description.message}` };
}
