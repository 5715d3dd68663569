import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useEditableEvent } from '../../hooks/useHosting';
import { EventForm } from './EventForm';

const READ_ONLY_TITLES = { cancelled: 'This event was cancelled', ended: 'This event has ended' };

function SavedEventForm({ eventId }) {
  return (
    <Loaded query={useEditableEvent(eventId)}>
      {(event) =>
        event.status in READ_ONLY_TITLES ? (
          <EmptyState
            icon="lock-closed"
            title={READ_ONLY_TITLES[event.status]}
            message="It can no longer be changed."
          />
        ) : (
          <EventForm initialEvent={event} />
        )
      }
    </Loaded>
  );
}

export function EventEditorScreen({ route }) {
  const eventId = route.params?.eventId;
  return (
    <Screen title={eventId ? 'Edit event' : 'New event'}>
      {eventId ? <SavedEventForm eventId={eventId} /> : <EventForm />}
    </Screen>
  );
}
