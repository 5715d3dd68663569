import { GENDERS } from '@pinfolk/common/schemas/dating';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { Section } from '../../../components/Section';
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
      <Section title="Where">
        <Card>
          <AreaField control={control} />
          <ChoiceField control={control} name="maxKm" label="Distance limit" options={DISTANCE_OPTIONS} />
        </Card>
      </Section>
      <Section title="Who" note="You see someone only if you fit their preferences too. Nobody is shown yours.">
        <Card>
          <ChoiceField
            multiple
            control={control}
            name="interestedIn"
            label="Interested in"
            options={INTEREST_OPTIONS}
          />
          <View style={styles.ageRange}>
            <TextField name="ageMin" label="Youngest age" {...ageProps} />
            <TextField name="ageMax" label="Oldest age" {...ageProps} />
          </View>
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  ageRange: { flexDirection: 'row', gap: space.md },
  age: { flex: 1 },
});
