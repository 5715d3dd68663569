import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Segmented } from '../../components/Segmented';
import { useAttendees, useExportAttendees } from '../../hooks/useDashboard';
import { useDebounced } from '../../hooks/useDebounced';
import { closeScreen } from '../../utils/closeScreen';
import { GuestCard } from '../door/GuestCard';
import { AttendeeSheet } from './AttendeeSheet';

const STATUS_FILTERS = [
  { label: 'All', value: undefined },
  { label: 'Expected', value: 'valid' },
  { label: 'Checked in', value: 'checked_in' },
];

/** Opened with `{ eventId }`, by the organiser. */
export function AttendeesScreen({ navigation, route }) {
  const { eventId } = route.params;
  const [typedText, setTypedText] = useState('');
  const [status, setStatus] = useState();
  const [selectedId, setSelectedId] = useState();
  const searchText = useDebounced(typedText.trim());
  const query = useAttendees(eventId, { q: searchText, status });
  const exportAttendees = useExportAttendees(eventId);
  const selectedAttendee = query.data?.find((attendee) => attendee.id === selectedId);

  // A check-in or a refund can take the selected ticket out of a filtered list, which closes its sheet for good.
  if (selectedId && !selectedAttendee) setSelectedId(undefined);

  function clearFilters() {
    setTypedText('');
    setStatus(undefined);
  }

  const emptyState =
    searchText || status
      ? { icon: 'search', title: 'Nobody matches', action: { label: 'Show everyone', onPress: clearFilters } }
      : {
          icon: 'people',
          title: 'No attendees yet',
          message: 'Share your event, and each ticket will appear here.',
          action: { label: 'Back to the dashboard', onPress: () => closeScreen(navigation) },
        };

  return (
    <Screen
      title="Attendees"
      actions={<IconButton sends icon="download-outline" label="Export as CSV" onPress={exportAttendees} />}
      below={
        <>
          <SearchBox label="Name, handle or reference" value={typedText} onChangeText={setTypedText} />
          <Segmented label="Show" options={STATUS_FILTERS} value={status} onChange={setStatus} />
        </>
      }
    >
      <QueryList
        query={query}
        role="group"
        aria-label="Attendee list"
        renderItem={({ item }) => <GuestCard guest={item} onPress={() => setSelectedId(item.id)} />}
        empty={<EmptyState {...emptyState} />}
      />
      {selectedAttendee && (
        <AttendeeSheet eventId={eventId} attendee={selectedAttendee} onClose={() => setSelectedId(undefined)} />
      )}
    </Screen>
  );
}
