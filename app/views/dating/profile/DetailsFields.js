import { LIMITS } from '@pinfolk/common/limits';
import { GENDERS } from '@pinfolk/common/schemas/dating';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { TextField } from '../../../components/form/TextField';
import { Text } from '../../../components/Text';
import { GENDER_LABELS } from '../../../constants/dating';

const GENDER_OPTIONS = GENDERS.map((value) => ({ value, label: GENDER_LABELS[value].singular }));

const INITIAL_PICKER_DATE = '2000-01-01';

export function DetailsFields({ form }) {
  const { control } = form;
  // Only a saved profile has an age, and its birth date is read-only.
  const savedAge = form.getValues('age');

  return (
    <Card>
      <TextField control={control} name="name" label="First name or nickname" autoCapitalize="words" />
      {savedAge ? (
        <FieldFrame label="Age" hint="From your date of birth, which cannot be changed.">
          <Text variant="strong">{savedAge}</Text>
        </FieldFrame>
      ) : (
        <DateTimeField
          dateOnly
          control={control}
          name="birthDate"
          label="Date of birth"
          hint="Others see only your age. You cannot change this later."
          initialValue={INITIAL_PICKER_DATE}
        />
      )}
      <ChoiceField control={control} name="gender" label="Gender" options={GENDER_OPTIONS} />
      <TextField
        multiline
        control={control}
        name="bio"
        label="Bio (optional)"
        placeholder="What would a good first date look like?"
        limit={LIMITS.bio}
      />
    </Card>
  );
}
