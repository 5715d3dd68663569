import { GENDERS } from '@pinfolk/common/schemas/dating';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/Notice';
import { DISTANCE_OPTIONS_KM, GENDER_LABELS } from '../../../constants/dating';
import { space } from '../../../constants/theme';
import { AreaField } from './AreaField';

const INTEREST_OPTIONS = GENDERS.map((value) => ({ value, label: GENDER_LABELS[value].plural }));
const DISTANCE_OPTIONS = DISTANCE_OPTIONS_KM.map((value) => ({ value, label: `${value} km` }));

export function PreferencesFields({ form }) {
  const { control } = form;
  const ageProps = { control, inputMode: 'numeric', selectTextOnFocus: true, style: styles.age };

  return (
    <>
      <Card>
        <ChoiceField multiple control={control} name="interestedIn" label="Interested in" options={INTEREST_OPTIONS} />
        <AreaField control={control} />
      </Card>
      <Card>
        <View style={styles.ageRange}>
          <TextField name="ageMin" label="Youngest age" {...ageProps} />
          <TextField name="ageMax" label="Oldest age" {...ageProps} />
        </View>
        <ChoiceField control={control} name="maxKm" label="Distance limit" options={DISTANCE_OPTIONS} />
      </Card>
      <Notice icon="lock-closed">Nobody is shown your preferences. You see someone only if you fit theirs too.</Notice>
    </>
  );
}

const styles = StyleSheet.create({
  ageRange: { flexDirection: 'row', gap: space.md },
  age: { flex: 1 },
});
