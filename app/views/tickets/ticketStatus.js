import { formatDay, formatTime } from '../../utils/format';

const REFUND_DETAILS = {
  pending: 'Your refund is on its way to your PayPal account.',
  refunded: 'The money is back in your PayPal account.',
};

function getCancelledLabel({ event, refund }) {
  if (event.status === 'cancelled') return 'Event cancelled';
  if (refund === 'pending') return 'Refund on its way';
  return refund === 'refunded' ? 'Refunded' : 'Cancelled';
}

/** Returns the `{ label, mood, icon, detail }` of a used, cancelled or past ticket, and otherwise undefined. */
export function describeTicketStatus(ticket) {
  if (ticket.status === 'checked_in') {
    const detail = `${formatDay(ticket.checkedInAt)} at ${formatTime(ticket.checkedInAt)}`;
    return { label: 'Checked in', mood: 'success', icon: 'checkmark-circle', detail };
  }
  if (ticket.status === 'cancelled') {
    const detail = REFUND_DETAILS[ticket.refund] ?? 'This ticket no longer gets you in.';
    return { label: getCancelledLabel(ticket), mood: 'danger', icon: 'close-circle', detail };
  }
  if (ticket.event.status === 'ended') {
    return { label: 'Ended', mood: 'neutral', icon: 'time', detail: 'This event is over.' };
  }
  return undefined;
}
