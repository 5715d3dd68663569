import { Button } from '../../components/Button';
import { useLocation } from '../../components/contexts/LocationContext';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Body } from '../../components/Screen';
import { useSearchPlace } from '../../hooks/useSearchPlace';

/** Replaces the map while there is neither a fix nor a searched place. */
export function LocationPrompt() {
  const { status, requestPermission } = useLocation();
  const searchPlace = useSearchPlace();

  return (
    <Body>
      <OfflineBanner />
      {status === 'undetermined' && (
        <EmptyState
          icon="navigate"
          title="See what is near you"
          message="Pinfolk uses your location only while it is open. Nobody sees where you are unless you go visible."
          action={{ label: 'Use my location', onPress: requestPermission }}
        >
          <Button kind="plain" label="Choose a place instead" onPress={searchPlace} />
        </EmptyState>
      )}
      {status === 'denied' && (
        <EmptyState
          icon="map"
          title="Location is off"
          message="You can still see the events and promotions around any place. People stay hidden, and so do you."
          action={{ label: 'Choose a place', onPress: searchPlace }}
        >
          <Button kind="plain" label="Turn on location" onPress={requestPermission} />
        </EmptyState>
      )}
      {status === 'finding' && (
        <EmptyState
          icon="locate"
          title="Finding you"
          message="This can take a minute indoors. Check that location is switched on in your phone, or look around a place while you wait."
          action={{ label: 'Choose a place', kind: 'soft', onPress: searchPlace }}
        />
      )}
    </Body>
  );
}
