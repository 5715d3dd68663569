import { distanceBand, distanceKm } from '@pinfolk/common/geo';
import { hasVenue, isOnline } from '@pinfolk/common/schemas/events';
import { useWindowDimensions } from 'react-native';
import { useAddToCalendar } from '../hooks/useAddToCalendar';
import { useDirections } from '../hooks/useDirections';
import { formatEventDay, formatEventHours } from '../utils/eventTimes';
import { Button } from './Button';
import { RowsCard } from './Card';
import { useLocation } from './contexts/LocationContext';
import { IconButton } from './IconButton';
import { JoinLinkRow } from './JoinLinkRow';
import { Row } from './Row';

// In a narrower window, the Directions label would leave too little room for the venue's name.
const MIN_WIDTH_FOR_LABEL = 360;

function TimeRow({ event }) {
  const addToCalendar = useAddToCalendar();
  const calendarButton = event.status === 'published' && (
    <IconButton sends icon="add" label="Add to calendar" onPress={() => addToCalendar(event)} />
  );
  return (
    <Row icon="calendar" title={formatEventDay(event)} subtitle={formatEventHours(event)} trailing={calendarButton} />
  );
}

function DirectionsButton({ event: { venueName, lat, lng } }) {
  const openDirections = useDirections();
  const { width, fontScale } = useWindowDimensions();
  const button = { label: 'Directions', onPress: () => openDirections({ name: venueName, lat, lng }) };

  if (width / fontScale < MIN_WIDTH_FOR_LABEL) return <IconButton icon="navigate" {...button} />;
  return <Button small kind="soft" {...button} />;
}

function VenueRow({ event }) {
  const { cell, place } = useLocation();
  const distance = cell && `${distanceBand(distanceKm(cell, event))} ${place ? `from ${place.name}` : 'away'}`;
  const directionsButton = event.status !== 'cancelled' && <DirectionsButton event={event} />;
  return <Row icon="location" title={event.venueName} subtitle={distance} trailing={directionsButton} />;
}

/** A card with an event's time, venue and join link, followed by any Rows in `children`. A summary is enough. */
export function EventFacts({ event, children }) {
  return (
    <RowsCard>
      <TimeRow event={event} />
      {hasVenue(event) && <VenueRow event={event} />}
      {isOnline(event) && <JoinLinkRow event={event} />}
      {children}
    </RowsCard>
  );
}
