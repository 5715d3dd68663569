import { distanceBand, distanceKm, RADII_KM } from '@pinfolk/common/geo';
import { StyleSheet, View } from 'react-native';
import { useDialog } from '../../components/contexts/DialogContext';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useSavedPlaces } from '../../hooks/usePlaces';

const ICONS = { town: 'business', venue: 'location', saved: 'pin' };
const MAX_BAND_KM = Math.max(...RADII_KM);

/** Returns a subtitle such as "40 Alder Street · under 1 km". A distant place has no band. */
function describePlace(place, origin) {
  const km = origin ? distanceKm(origin, place) : Infinity;
  const band = km < MAX_BAND_KM && distanceBand(km);
  const detail = place.kind === 'saved' ? 'Private' : place.address;
  return [detail, band].filter(Boolean).join(' · ');
}

function DeleteButton({ place }) {
  const dialog = useDialog();
  const { deletePlace } = useSavedPlaces();

  async function handlePress() {
    const isConfirmed = await dialog.confirm({
      title: 'Remove this pin?',
      message: `${place.name} will no longer be offered to you. Events and promotions there stay as they are.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) await deletePlace(place.id);
  }

  return <IconButton sends kind="plain" icon="trash-outline" label={`Remove ${place.name}`} onPress={handlePress} />;
}

/** One search result. `origin` is the cell that its distance is measured from, if there is one. */
export function PlaceRow({ place, origin, onPress }) {
  return (
    <View style={styles.container}>
      <Row
        icon={ICONS[place.kind]}
        title={place.name}
        subtitle={describePlace(place, origin)}
        lines={2}
        trailing={false}
        onPress={onPress}
        style={styles.row}
      />
      {place.kind === 'saved' && <DeleteButton place={place} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
});
