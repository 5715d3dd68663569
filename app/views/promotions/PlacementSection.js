import { PROMOTION_LIMITS } from '@pinfolk/common/schemas/promotions';
import { useController } from 'react-hook-form';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { PickerField } from '../../components/form/PickerField';
import { Section } from '../../components/Section';
import { usePickPlace } from '../../hooks/usePickPlace';
import { formatCount } from '../../utils/format';

const DURATION_OPTIONS = [1, 7, 14, PROMOTION_LIMITS.days].map((days) => ({
  value: days,
  label: formatCount(days, 'day'),
}));
const KEEP_EXPIRY_OPTION = { value: null, label: 'Keep the end date' };

/** One control for the form's `lat`, `lng` and `placeName` fields. */
function PlaceField({ control }) {
  const pickPlace = usePickPlace();
  const lat = useController({ control, name: 'lat' });
  const lng = useController({ control, name: 'lng' });
  const placeName = useController({ control, name: 'placeName' });
  const hasPlace = lat.field.value !== null;

  async function handlePress() {
    const place = await pickPlace({ title: 'Where is it?', canDropPin: true });
    if (!place) return;
    lat.field.onChange(place.lat);
    lng.field.onChange(place.lng);
    placeName.field.onChange(place.name);
  }

  return (
    <PickerField
      label="Place"
      icon="location"
      placeholder="Search, or drop a pin"
      valueText={hasPlace && (placeName.field.value ?? 'A pin on the map')}
      hint="Everyone nearby sees exactly this spot. It never follows you."
      error={lat.fieldState.error && 'Choose where the business is'}
      onPress={handlePress}
    />
  );
}

/** The place and the duration. When `isActive`, the duration can be left as it is. */
export function PlacementSection({ form, isActive }) {
  return (
    <Section title="Where and when" note="You can run one promotion at a time, and change or end it whenever you like.">
      <Card>
        <PlaceField control={form.control} />
        <ChoiceField
          control={form.control}
          name="days"
          label="How long it runs, from now"
          options={isActive ? [KEEP_EXPIRY_OPTION, ...DURATION_OPTIONS] : DURATION_OPTIONS}
        />
      </Card>
    </Section>
  );
}
