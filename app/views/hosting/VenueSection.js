import { hasVenue, isOnline } from '@pinfolk/common/schemas/events';
import { useController, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { PickerField } from '../../components/form/PickerField';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/Section';
import { usePickPlace } from '../../hooks/usePickPlace';

const MODES = [
  { value: 'in_person', label: 'In person' },
  { value: 'virtual', label: 'Virtual' },
  { value: 'hybrid', label: 'Hybrid' },
];

/** Picking a venue also sets the event's position and time zone. */
function VenueField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'venueName' });
  const pickPlace = usePickPlace();

  async function pickVenue() {
    const place = await pickPlace({ title: 'Choose a venue', canDropPin: true });
    if (!place) return;
    for (const name of ['lat', 'lng', 'tz']) form.setValue(name, place[name], { shouldDirty: true });
    field.onChange(place.name);
  }

  return (
    <PickerField
      label="Venue"
      icon="location"
      placeholder="Search, or drop a pin"
      hint="Anyone who finds the event sees this exact spot."
      valueText={field.value}
      error={fieldState.error?.message}
      onPress={pickVenue}
    />
  );
}

export function VenueSection({ form }) {
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });

  return (
    <Section title="Where">
      <Card>
        <ChoiceField labelHidden control={control} name="mode" label="Kind of event" options={MODES} />
        {hasVenue({ mode }) && <VenueField form={form} />}
        {isOnline({ mode }) && (
          <TextField
            control={control}
            name="joinUrl"
            label="Join link"
            placeholder="https://"
            hint="Only ticket holders see it, once the event starts."
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </Card>
    </Section>
  );
}
