import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useEvent } from '../../hooks/useEvents';
import { BookingFooter } from './BookingFooter';
import { CoverScrollView } from './CoverScrollView';
import { EventDetails } from './EventDetails';
import { OrganiserFooter } from './OrganiserFooter';

function EventFooter({ event }) {
  if (event.mine) return <OrganiserFooter event={event} />;
  return event.status === 'published' ? <BookingFooter event={event} /> : null;
}

/** Route params: `{ eventId, summary? }`. `summary`, from a pin or a list, is shown while loading and offline. */
export function EventScreen({ route }) {
  const { eventId, summary } = route.params;
  const query = useEvent(eventId);
  const isSummary = query.isPending;
  const event = isSummary ? summary : query.data;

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
        <EventDetails event={event} isSummary={isSummary} />
      </CoverScrollView>
      {!isSummary && <EventFooter event={event} />}
    </Screen>
  );
}
