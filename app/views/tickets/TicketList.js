import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { RadioChips } from '../../components/RadioChips';
import { PERIOD_OPTIONS } from '../../constants/periods';
import { usePastTickets, useTickets } from '../../hooks/useTickets';
import { ReservationRow } from './ReservationRow';
import { groupIntoReservations } from './reservations';

const EMPTY_STATES = {
  upcoming: {
    title: 'No tickets yet',
    message: 'RSVP or buy a ticket and it appears here, ready to scan even with no signal.',
  },
  past: { title: 'No past tickets', message: 'Tickets move here once their event has ended.' },
};

/**
 * The member's reservations, upcoming or past.
 * @param {{ onDiscover?: () => void }} props `onDiscover` is the empty state's action.
 */
export function TicketList({ onDiscover }) {
  const navigation = useNavigation();
  const [period, setPeriod] = useState('upcoming');
  const queries = { upcoming: useTickets(), past: usePastTickets({ enabled: period === 'past' }) };
  const query = queries[period];
  const reservations = useMemo(() => query.data && groupIntoReservations(query.data), [query.data]);
  const openTicket = (ticketId) => navigation.navigate('Ticket', { ticketId });

  return (
    <QueryList
      query={{ ...query, data: reservations }}
      header={<RadioChips label="Show tickets" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />}
      empty={
        <EmptyState
          icon="ticket"
          {...EMPTY_STATES[period]}
          action={onDiscover && { label: 'Find an event', onPress: onDiscover }}
        />
      }
      renderItem={({ item }) => <ReservationRow reservation={item} onOpenTicket={openTicket} />}
    />
  );
}
