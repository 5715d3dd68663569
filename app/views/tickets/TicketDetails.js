import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { useDialog } from '../../components/contexts/DialogContext';
import { EventFacts } from '../../components/EventFacts';
import { Row } from '../../components/Row';
import { useCancelTicket } from '../../hooks/useTickets';
import { showToast } from '../../utils/toast';
import { GuestListRow } from '../guests/GuestListRow';

function CancelRsvpButton({ ticketId }) {
  const { confirm } = useDialog();
  const cancelTicket = useCancelTicket();

  async function handlePress() {
    const isConfirmed = await confirm({
      title: 'Cancel your RSVP?',
      message: 'Your place goes to someone else, and this ticket stops working.',
      confirmLabel: 'Give up my place',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!isConfirmed) return;
    await cancelTicket(ticketId);
    showToast('Your RSVP is cancelled');
  }

  return <Button sends kind="softDanger" label="Cancel RSVP" onPress={handlePress} />;
}

/** The event information and the actions below a ticket. */
export function TicketDetails({ ticket }) {
  const navigation = useNavigation();
  const { eventId } = ticket;
  const isActive = ticket.status !== 'cancelled';

  return (
    <>
      {isActive && <EventFacts event={ticket.event} />}
      <RowsCard>
        {isActive && <GuestListRow eventId={eventId} />}
        <Row
          icon="information-circle"
          title="About this event"
          onPress={() => navigation.navigate('Event', { eventId, summary: ticket.event }, { pop: true })}
        />
        {ticket.status === 'valid' && (
          <Row icon="cloud-done" title="Saved on this phone" subtitle="Works with no signal" />
        )}
      </RowsCard>
      {ticket.status === 'valid' && !ticket.orderId && ticket.event.status === 'published' && (
        <CancelRsvpButton ticketId={ticket.id} />
      )}
    </>
  );
}
