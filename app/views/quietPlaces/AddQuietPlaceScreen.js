import { text } from '@pinfolk/common/schemas/fields';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { useLocation } from '../../components/contexts/LocationContext';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/form/TextField';
import { ZOOM } from '../../components/map/camera';
import { PinDropMap } from '../../components/map/PinDropMap';
import { Body, Footer, Screen } from '../../components/Screen';
import { corner, space } from '../../constants/theme';
import { useEditProfile } from '../../hooks/useMe';
import { useQuietPlaces } from '../../hooks/useQuietPlaces';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { closeScreen } from '../../utils/closeScreen';

const SUGGESTED_NAMES = ['Home', 'Work'];

const quietPlaceSchema = z.object({ name: text(30, 'Give this place a name') });

// There is no address search here, because the query would send the address to the server.
function QuietPlaceForm({ initialPosition, onSaved }) {
  const { quietPlaces, addQuietPlace } = useQuietPlaces();
  const editProfile = useEditProfile();
  const [position, setPosition] = useState(initialPosition);
  const unusedName = SUGGESTED_NAMES.find((name) => !quietPlaces.some((quietPlace) => quietPlace.name === name));
  const form = useSchemaForm(quietPlaceSchema, { name: unusedName ?? '' });

  const saveQuietPlace = form.submit(async ({ name }) => {
    // A new sign-in has no quiet places, so it must not start visible.
    await editProfile({ hideOnSignIn: true });
    await addQuietPlace(name, position);
    onSaved();
  });

  return (
    <>
      <PinDropMap initial={initialPosition} zoom={ZOOM.district} onChange={setPosition} style={styles.map} />
      <Footer style={styles.footer}>
        <TextField control={form.control} name="name" label="Name" enterKeyHint="done" />
        <Button sends label="Save quiet place" onPress={saveQuietPlace} />
      </Footer>
    </>
  );
}

export function AddQuietPlaceScreen({ navigation }) {
  const { status, fix, place, requestPermission } = useLocation();
  const initialPosition = fix ?? place;
  const isFinding = status === 'finding';

  return (
    <Screen title="Add a quiet place" subtitle="Move the map until the pin is on it">
      {initialPosition ? (
        <QuietPlaceForm initialPosition={initialPosition} onSaved={() => closeScreen(navigation)} />
      ) : (
        <Body>
          <EmptyState
            icon="navigate"
            title={isFinding ? 'Finding you' : 'Location is off'}
            message="The map starts from where you are, so it needs your location."
            action={isFinding ? undefined : { label: 'Turn on location', onPress: requestPermission }}
          />
        </Body>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, margin: space.lg, borderRadius: corner.lg },
  footer: { gap: space.md },
});
