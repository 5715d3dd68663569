import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { useLocation } from '../../components/contexts/LocationContext';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Body } from '../../components/Screen';
import { usePickPlace } from '../../hooks/usePickPlace';

/** Returns a function that opens the place picker, and centres Discover and the map on the chosen place. */
function useSearchPlace() {
  const { showPlace } = useLocation();
  const pickPlace = usePickPlace();

  return async function searchPlace() {
    const place = await pickPlace({ title: 'Search a place' });
    if (place) await showPlace(place);
  };
}

/** Replaces the nearby results while there is neither a position nor a searched place. */
export function LocationPrompt() {
  const { status, requestPermission } = useLocation();
  const searchPlace = useSearchPlace();
  const needsPermission = status === 'undetermined' || status === 'denied';

  return (
    <Body>
      <EmptyState
        icon="navigate"
        title={needsPermission ? 'Where should we look?' : 'Finding you'}
        message="Looking for events does not show you to anyone."
        action={needsPermission ? { label: 'Use my location', onPress: requestPermission } : undefined}
      >
        <Button kind="plain" icon="search" label="Search a place" onPress={searchPlace} />
      </EmptyState>
    </Body>
  );
}

/** Names the searched place that the results are centred on. */
export function SearchedPlaceRow() {
  const { place } = useLocation();
  const changeButton = <Button small kind="soft" label="Change" onPress={useSearchPlace()} />;

  return (
    <RowsCard>
      <Row icon="location" title={`Near ${place.name}`} lines={1} trailing={changeButton} />
    </RowsCard>
  );
}
