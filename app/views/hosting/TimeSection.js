import { formatZoneName } from '@pinfolk/common/timeZones';
import { useController } from 'react-hook-form';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/form/DateTimeField';
import { PickerField } from '../../components/form/PickerField';
import { Section } from '../../components/Section';
import { usePickPlace } from '../../hooks/usePickPlace';
import { addToWallClock, parseWallClock } from '../../utils/wallClock';

/** The zone is chosen by searching for a town in it. */
function TimeZoneField({ control }) {
  const { field, fieldState } = useController({ control, name: 'tz' });
  const pickPlace = usePickPlace();

  async function pickTimeZone() {
    const place = await pickPlace({ title: 'Use the time in…' });
    if (place) field.onChange(place.tz);
  }

  return (
    <PickerField
      label="Time zone"
      icon="globe"
      placeholder="Choose a town"
      hint="Every time on this page is in this zone."
      valueText={field.value && formatZoneName(field.value)}
      error={fieldState.error?.message}
      onPress={pickTimeZone}
    />
  );
}

export function TimeSection({ form }) {
  const { control } = form;

  function preserveDuration(startAt, previousStartAt) {
    const durationMs = parseWallClock(form.getValues('endAt')) - parseWallClock(previousStartAt);
    if (durationMs > 0) form.setValue('endAt', addToWallClock(startAt, durationMs), { shouldDirty: true });
    form.trigger('endAt');
  }

  return (
    <Section title="When">
      <Card>
        <DateTimeField control={control} name="startAt" label="Starts" onChange={preserveDuration} />
        <DateTimeField control={control} name="endAt" label="Ends" />
        <TimeZoneField control={control} />
      </Card>
    </Section>
  );
}
