import { hasVenue, isOnline } from '@pinfolk/common/schemas/events';
import { get, useFormState } from 'react-hook-form';
import { Text } from '../../components/Text';

const TICKET_TYPE_FIELDS = ['name', 'price', 'quantity', 'salesStart', 'salesEnd'];

/** Returns the names of the fields that each section shows for `values`, keyed by section title. */
function listVisibleFields(values) {
  const typeFields = values.ticketTypes.flatMap((_, index) =>
    TICKET_TYPE_FIELDS.map((name) => `ticketTypes.${index}.${name}`),
  );
  return {
    About: ['title', 'description', 'coverId'],
    Where: [hasVenue(values) && 'venueName', isOnline(values) && 'joinUrl'].filter(Boolean),
    When: ['startAt', 'endAt', 'tz'],
    Tickets: ['capacity', 'currency', ...typeFields],
  };
}

/** Names the sections that have errors, because an invalid field may be scrolled out of view. */
export function ErrorSummary({ form }) {
  const { errors } = useFormState({ control: form.control });
  const sectionTitles = Object.entries(listVisibleFields(form.getValues()))
    .filter(([, fieldNames]) => fieldNames.some((name) => get(errors, name)?.message))
    .map(([title]) => title);

  if (sectionTitles.length === 0) return null;
  return (
    <Text role="alert" variant="control" tone="danger" centred>
      Still to fix: {sectionTitles.join(', ')}
    </Text>
  );
}
