import { ROUGH_CELL_KM, snapToCell } from '@pinfolk/common/geo';
import { savedPlaceSchema } from '@pinfolk/common/schemas/places';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useLocation } from '../../components/contexts/LocationContext';
import { TextField } from '../../components/form/TextField';
import { ZOOM } from '../../components/map/camera';
import { PinDropMap } from '../../components/map/PinDropMap';
import { Footer, Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { corner } from '../../constants/theme';
import { useOnline } from '../../hooks/useConnection';
import { resolvePlacePick } from '../../hooks/usePickPlace';
import { useSavedPlaces } from '../../hooks/usePlaces';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { PlaceResults } from './PlaceResults';

const nameSchema = savedPlaceSchema.pick({ name: true });

/** Saves a named pin and returns it from the picker, which is the previous screen. */
export function DropPinScreen({ navigation, route }) {
  const { cell } = useLocation();
  const isOnline = useOnline();
  const { savePlace } = useSavedPlaces();
  const form = useSchemaForm(nameSchema, { name: route.params.name });
  const [searchText, setSearchText] = useState('');
  // The pin starts on the 1 km grid, so that saving it unmoved cannot publish the member's own position.
  const [position, setPosition] = useState(() => cell && snapToCell(cell, ROUGH_CELL_KM));

  function moveMapTo({ lat, lng }) {
    Keyboard.dismiss();
    setPosition({ lat, lng });
    setSearchText('');
  }

  const handleSave = form.submit(async ({ name }) => {
    const place = await savePlace({ name, ...position });
    if (!navigation.isFocused()) return;
    resolvePlacePick(place);
    navigation.pop(2);
  });

  const searchLabel = position ? 'Jump to a town or venue' : 'Start with the nearest town';
  const searchBox = <SearchBox label={searchLabel} value={searchText} onChangeText={setSearchText} />;

  if (!position || searchText !== '') {
    return (
      <Screen title="Drop a pin" below={searchBox}>
        <PlaceResults searchText={searchText} onSelect={moveMapTo} />
      </Screen>
    );
  }

  return (
    <Screen title="Drop a pin" below={searchBox}>
      <PinDropMap
        initial={position}
        zoom={ZOOM.street - 1}
        onChange={setPosition}
        style={[styles.map, isOnline && styles.behindHeader]}
      />
      <Footer>
        <TextField
          control={form.control}
          name="name"
          label="Name of this place"
          hint="Move the map under the pin. It stays out of other people’s place searches."
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <Button sends label="Use this place" onPress={handleSave} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  // Fills the header's rounded corners. While offline, the banner is in between.
  behindHeader: { marginTop: -corner.xl },
});
