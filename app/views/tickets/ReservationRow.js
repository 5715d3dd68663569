import { EventRowLayout } from '../../components/EventRowLayout';
import { Icon } from '../../components/Icon';
import { formatCount } from '../../utils/format';
import { getNextTicket, isCancelledReservation } from './reservations';
import { describeTicketStatus } from './ticketStatus';

/** @param {{ reservation: import('./reservations').Reservation, onOpenTicket: (ticketId: string) => void }} props */
export function ReservationRow({ reservation, onOpenTicket }) {
  const ticket = getNextTicket(reservation);
  const status = describeTicketStatus(ticket);

  return (
    <EventRowLayout
      event={reservation.event}
      summary={formatCount(reservation.tickets.length, 'ticket')}
      tag={status && { label: status.label, mood: status.mood }}
      trailing={!isCancelledReservation(reservation) && <Icon name="qr-code" size={26} />}
      onPress={() => onOpenTicket(ticket.id)}
    />
  );
}
