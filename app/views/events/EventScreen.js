import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useEvent } from '../../hooks/useEvents';
import { BookingFooter } from './BookingFooter';
import { CoverScrollView } from './CoverScrollView';
import { EventDetails } from './EventDetails';
import { OrganiserFooter } from './OrganiserFooter';

export function EventScreen({ route }) {
  const query = useEvent(route.params.eventId);
  const event = query.data;

  if (!event || query.error?.status === 404) {
    return (
      <Screen title="Event">
        <Loaded query={query} />
      </Screen>
    );
  }
  return (
    <Screen>
      <CoverScrollView key={event.id} event={event}>
        <EventDetails event={event} />
      </CoverScrollView>
      {event.mine && <OrganiserFooter event={event} />}
      {!event.mine && event.status === 'published' && <BookingFooter event={event} />}
    </Screen>
  );
}
