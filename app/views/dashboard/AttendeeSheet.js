import { formatMoney } from '@pinfolk/common/money';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/contexts/DialogContext';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useRefunds } from '../../hooks/useDashboard';
import { formatCount } from '../../utils/format';
import { CheckInButton } from '../door/CheckInButton';
import { formatTimeAndDay } from '../door/formatDoorTimes';
import { describeGuest } from '../door/GuestCard';

const REFUND_ROWS = {
  pending: { icon: 'time', mood: 'warning', title: 'Refund on its way', subtitle: 'Waiting for PayPal to confirm it' },
  refused: { icon: 'warning', mood: 'danger', title: 'Refund owed', subtitle: 'PayPal refused it. We keep trying.' },
  refunded: { icon: 'arrow-undo', mood: 'neutral', title: 'Refunded', subtitle: 'PayPal has returned the money' },
};

function RefundButton({ order }) {
  const { confirm } = useDialog();
  const { refundOrder } = useRefunds();

  async function handleRefund() {
    const isConfirmed = await confirm({
      title: 'Refund this order?',
      message: `Its ${formatCount(order.ticketCount, 'ticket')} will stop working at once. This cannot be undone.`,
      confirmLabel: `Refund ${formatMoney(order.totalMinor, order.currency)}`,
      destructive: true,
    });
    if (isConfirmed) await refundOrder(order.id);
  }

  if (!order.refund) return <Button sends kind="softDanger" label="Refund order" onPress={handleRefund} />;
  if (order.refund !== 'refused') return null;
  return <Button sends kind="soft" label="Try the refund again" onPress={() => refundOrder(order.id)} />;
}

/** One ticket with its order, and the actions on them. */
export function AttendeeSheet({ eventId, attendee, onClose }) {
  const { order } = attendee;
  const booking = order
    ? `${formatCount(order.ticketCount, 'ticket')} for ${formatMoney(order.totalMinor, order.currency)}`
    : 'Free RSVP';

  return (
    <Sheet label={attendee.name} onClose={onClose}>
      <View>
        <Row {...describeGuest(attendee)} />
        <Row icon="receipt" title={booking} subtitle={`Booked at ${formatTimeAndDay(attendee.bookedAt)}`} />
        {order?.refund && <Row {...REFUND_ROWS[order.refund]} />}
      </View>
      <CheckInButton eventId={eventId} guest={attendee} />
      {order && <RefundButton order={order} />}
    </Sheet>
  );
}
