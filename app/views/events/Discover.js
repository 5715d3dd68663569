import { MINUTE } from '@pinfolk/common/time';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLocation } from '../../components/contexts/LocationContext';
import { EmptyState } from '../../components/EmptyState';
import { EventRow } from '../../components/EventRow';
import { QueryList } from '../../components/QueryList';
import { useDebounced } from '../../hooks/useDebounced';
import { useDiscoveredEvents } from '../../hooks/useEvents';
import { useNow } from '../../hooks/useNow';
import { getDateRange } from './dateFilters';
import { DiscoverFilters } from './DiscoverFilters';
import { LocationPrompt, SearchedPlaceRow } from './DiscoverOrigin';

const NO_FILTERS = { searchText: '', date: 'any' };

function NoEvents({ filters, onClearFilters }) {
  const navigation = useNavigation();

  if (filters.searchText.trim() || filters.date !== 'any') {
    const action = { label: 'Clear filters', onPress: onClearFilters };
    return (
      <EmptyState icon="search" title="No events match" message="Try fewer words or another date." action={action} />
    );
  }
  return (
    <EmptyState
      icon="ticket"
      title={filters.where === 'online' ? 'No online events yet' : 'No events within 25 km yet'}
      message="Yours could be the first."
      action={{ label: 'Create an event', onPress: () => navigation.navigate('EventEditor') }}
    />
  );
}

function Results({ filters, onClearFilters }) {
  const navigation = useNavigation();
  const { cell, place } = useLocation();
  const isNearby = filters.where === 'nearby';
  const params = {
    where: filters.where,
    q: useDebounced(filters.searchText.trim()),
    ...getDateRange(filters.date, useNow(MINUTE)),
    ...(isNearby && cell),
  };
  // A tab stays mounted, so the query is enabled on focus in order to refetch at each visit.
  const query = useDiscoveredEvents(params, { enabled: useIsFocused() });

  return (
    <QueryList
      query={query}
      header={isNearby && place ? <SearchedPlaceRow /> : undefined}
      empty={<NoEvents filters={filters} onClearFilters={onClearFilters} />}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => (
        <EventRow event={item} onPress={() => navigation.navigate('Event', { eventId: item.id, summary: item })} />
      )}
    />
  );
}

/** Upcoming events within 25 km or online, soonest first. */
export function Discover() {
  const { cell } = useLocation();
  const [filters, setFilters] = useState({ where: 'nearby', ...NO_FILTERS });
  const changeFilters = (change) => setFilters((current) => ({ ...current, ...change }));

  return (
    <>
      <DiscoverFilters filters={filters} onChange={changeFilters} />
      {filters.where === 'nearby' && !cell ? (
        <LocationPrompt />
      ) : (
        <Results filters={filters} onClearFilters={() => changeFilters(NO_FILTERS)} />
      )}
    </>
  );
}
