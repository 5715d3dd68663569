import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Chip, Chips } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { usePastTickets, useTickets } from '../../hooks/useTickets';
import { ReservationRow } from './ReservationRow';
import { groupIntoReservations } from './reservations';

const PERIODS = {
  upcoming: {
    label: 'Upcoming',
    emptyTitle: 'No tickets yet',
    emptyMessage: 'RSVP or buy a ticket and it appears here, ready to scan even with no signal.',
  },
  past: { label: 'Past', emptyTitle: 'No past tickets', emptyMessage: 'Tickets move here once their event has ended.' },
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
  const { emptyTitle, emptyMessage } = PERIODS[period];
  const openTicket = (ticketId) => navigation.navigate('Ticket', { ticketId });

  return (
    <QueryList
      query={{ ...query, data: reservations }}
      header={
        <Chips role="radiogroup" aria-label="Show tickets">
          {Object.entries(PERIODS).map(([value, { label }]) => (
            <Chip key={value} role="radio" label={label} selected={value === period} onPress={() => setPeriod(value)} />
          ))}
        </Chips>
      }
      empty={
        <EmptyState
          icon="ticket"
          title={emptyTitle}
          message={emptyMessage}
          action={onDiscover && { label: 'Find an event', onPress: onDiscover }}
        />
      }
      renderItem={({ item }) => <ReservationRow reservation={item} onOpenTicket={openTicket} />}
    />
  );
}
