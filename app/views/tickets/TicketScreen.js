import { SECOND } from '@pinfolk/common/time';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Body, Footer, Screen } from '../../components/Screen';
import { usePastTickets, useTickets } from '../../hooks/useTickets';
import { groupIntoReservations } from './reservations';
import { TicketCard } from './TicketCard';
import { TicketDetails } from './TicketDetails';
import { TicketPager } from './TicketPager';

// Short enough for the holder to see their check-in while still at the door.
const REFRESH_INTERVAL_MS = 15 * SECOND;

/** Returns a query of the reservation that contains `ticketId`, read from the lists that are cached for offline use. */
function useReservation(ticketId) {
  const findReservation = (tickets) =>
    groupIntoReservations(tickets ?? []).find((reservation) => reservation.tickets.some(({ id }) => id === ticketId));

  const upcoming = useTickets({ refetchInterval: REFRESH_INTERVAL_MS });
  const upcomingReservation = findReservation(upcoming.data);
  const past = usePastTickets({ enabled: !upcomingReservation });
  const reservation = upcomingReservation ?? findReservation(past.data);

  const isMissing = !reservation && past.isSuccess && !past.isFetching && !upcoming.isFetching;
  return { ...past, data: isMissing ? null : reservation };
}

/** `isCardOnly` omits the details and actions, which a suspended member cannot use. */
export function TicketScreen({ navigation, route, isCardOnly }) {
  const { ticketId } = route.params;
  const query = useReservation(ticketId);

  function renderReservation(reservation) {
    if (!reservation)
      return <EmptyState icon="ticket" title="Ticket not found" message="Look for it under My Tickets." />;
    const { tickets } = reservation;
    const ticket = tickets.find(({ id }) => id === ticketId);
    return (
      <>
        <Body>
          <TicketCard ticket={ticket} />
          {!isCardOnly && <TicketDetails ticket={ticket} />}
        </Body>
        {tickets.length > 1 && (
          <Footer>
            <TicketPager
              tickets={tickets}
              ticketId={ticketId}
              onSelect={(id) => navigation.setParams({ ticketId: id })}
            />
          </Footer>
        )}
      </>
    );
  }

  return (
    <Screen title="Your ticket">
      <Loaded query={query}>{renderReservation}</Loaded>
    </Screen>
  );
}
