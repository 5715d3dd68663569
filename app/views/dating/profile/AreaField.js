import { ROUGH_CELL_KM, snapToCell } from '@pinfolk/common/geo';
import { useController } from 'react-hook-form';
import { Chip, Chips } from '../../../components/Chip';
import { useLocation } from '../../../components/contexts/LocationContext';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Text } from '../../../components/Text';
import { usePickPlace } from '../../../hooks/usePickPlace';

/** Sets the fields `lat`, `lng` and `placeName`. Only a 1 km cell is stored in the form, so nothing finer is sent. */
export function AreaField({ control }) {
  const { status, needsPermission, ownCell, requestPermission } = useLocation();
  const pickPlace = usePickPlace();
  const lat = useController({ control, name: 'lat' });
  const lng = useController({ control, name: 'lng' });
  const placeName = useController({ control, name: 'placeName' });

  const currentCell = ownCell && snapToCell(ownCell, ROUGH_CELL_KM);
  const townName = placeName.field.value;
  const isCurrentCell = !townName && lat.field.value === currentCell?.lat && lng.field.value === currentCell?.lng;
  const isEarlierCell = !townName && !isCurrentCell && lat.field.value !== null;

  function setArea(cell, name) {
    lat.field.onChange(cell.lat);
    lng.field.onChange(cell.lng);
    placeName.field.onChange(name);
  }

  async function searchTown() {
    const place = await pickPlace({ title: 'Your dating area' });
    if (place) setArea(snapToCell(place, ROUGH_CELL_KM), place.name);
  }

  return (
    <FieldFrame
      label="Your area"
      hint="Saved to about 1 km and never shown. It does not follow you."
      error={lat.fieldState.error && 'Choose your area'}
    >
      {isEarlierCell && <Text>Around where you were when you last chose it.</Text>}
      <Chips>
        {status === 'finding' && <Chip disabled icon="navigate" label="Finding you" />}
        {currentCell && (
          <Chip
            selected={isCurrentCell}
            icon="navigate"
            label="Where I am now"
            onPress={() => setArea(currentCell, null)}
          />
        )}
        {needsPermission && <Chip icon="navigate" label="Allow location" onPress={requestPermission} />}
        <Chip selected={Boolean(townName)} icon="search" label={townName ?? 'A town'} onPress={searchTown} />
      </Chips>
    </FieldFrame>
  );
}
