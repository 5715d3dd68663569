import { distanceBand, distanceKm } from '@pinfolk/common/geo';
import { hasVenue, isOnline } from '@pinfolk/common/schemas/events';
import { useAddToCalendar } from '../hooks/useAddToCalendar';
import { useDirections } from '../hooks/useDirections';
import { formatEventDay, formatEventHours } from '../utils/eventTimes';
import { Button } from './Button';
import { RowsCard } from './Card';
import { useLocation } from './contexts/LocationContext';
import { IconButton } from './IconButton';
import { JoinLinkRow } from './JoinLinkRow';
import { Row } from './Row';

function TimeRow({ event }) {
  const addToCalendar = useAddToCalendar();
  const calendarButton = event.status === 'published' && (
    <IconButton sends icon="add" label="Add to calendar" onPress={() => addToCalendar(event)} />
  );
  return (
    <Row icon="calendar" title={formatEventDay(event)} subtitle={formatEventHours(event)} trailing={calendarButton} />
  );
}

function VenueRow({ event: { venueName, lat, lng } }) {
  const { cell, place } = useLocation();
  const openDirections = useDirections();
  const venue = { name: venueName, lat, lng };
  const distance = cell && `${distanceBand(distanceKm(cell, venue))} ${place ? `from ${place.name}` : 'away'}`;

  return (
    <Row
      icon="location"
      title={venueName}
      subtitle={distance}
      trailing={<Button small kind="soft" label="Directions" onPress={() => openDirections(venue)} />}
    />
  );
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
