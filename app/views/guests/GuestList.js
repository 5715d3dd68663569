import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PersonRow } from '../../components/PersonRow';
import { PersonSheet } from '../../components/PersonSheet';
import { QueryList } from '../../components/QueryList';
import { useGuests } from '../../hooks/useGuests';

export function GuestList({ eventId }) {
  const guests = useGuests(eventId);
  const [selectedGuest, setSelectedGuest] = useState();

  return (
    <>
      <QueryList
        query={guests}
        empty={
          <EmptyState icon="people" title="Nobody else yet" message="Other guests appear here as they join the list." />
        }
        renderItem={({ item }) => <PersonRow person={item} onPress={() => setSelectedGuest(item)} />}
      />
      {selectedGuest && <PersonSheet person={selectedGuest} onClose={() => setSelectedGuest(undefined)} />}
    </>
  );
}
