import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { EventRow } from '../../components/EventRow';
import { QueryList } from '../../components/QueryList';
import { RadioChips } from '../../components/RadioChips';
import { PERIOD_OPTIONS } from '../../constants/periods';
import { useHostedEvents } from '../../hooks/useHosting';
import { StaffedEvents } from '../door/StaffedEvents';

/** The member's own events, and those whose door they staff. A draft opens the editor, and the rest the dashboard. */
export function HostingList() {
  const navigation = useNavigation();
  const [when, setWhen] = useState('upcoming');
  const query = useHostedEvents(when);

  const openEvent = ({ id, status }) =>
    navigation.navigate(status === 'draft' ? 'EventEditor' : 'Dashboard', { eventId: id });

  const header = (
    <>
      <StaffedEvents />
      <RadioChips label="Your events" options={PERIOD_OPTIONS} value={when} onChange={setWhen} />
    </>
  );

  const emptyState =
    when === 'past' ? (
      <EmptyState
        icon="time"
        title="No past events"
        message="Events that have ended or were cancelled are kept here."
      />
    ) : (
      <EmptyState
        icon="megaphone"
        title="Host something"
        message="Put a free or paid event on the map, and scan tickets at the door."
        action={{ label: 'Create an event', onPress: () => navigation.navigate('EventEditor') }}
      />
    );

  return (
    <QueryList
      query={query}
      header={header}
      empty={emptyState}
      renderItem={({ item }) => <EventRow event={item} onPress={() => openEvent(item)} />}
    />
  );
}
