import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { useLocation } from '../../components/contexts/LocationContext';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Body } from '../../components/Screen';
import { useSearchPlace } from '../../hooks/useSearchPlace';

/** Replaces the nearby results while there is neither a position nor a searched place. */
export function LocationPrompt() {
  const { needsPermission, requestPermission } = useLocation();
  const searchPlace = useSearchPlace();

  return (
    <Body>
      <EmptyState
        icon="navigate"
        title={needsPermission ? 'Where should we look?' : 'Finding you'}
        message="Looking for events does not show you to anyone."
        action={needsPermission ? { label: 'Use my location', onPress: requestPermission } : undefined}
      >
        <Button kind="plain" label="Choose a place" onPress={searchPlace} />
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
