import { LIMITS } from '@pinfolk/common/limits';
import { parsePrice } from '@pinfolk/common/money';
import { parseCount, parseQuantity } from '@pinfolk/common/schemas/eventForm';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card, RowsCard } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { PayeeRow } from '../../components/PayeeRow';
import { Section } from '../../components/Section';
import { formatNumber } from '../../utils/format';
import { CurrencyField } from './CurrencyField';
import { NEW_TICKET_TYPE } from './newEventValues';
import { TicketTypeCard } from './TicketTypeCard';

const NO_TYPES_NOTE = 'With no ticket types, the event is free and each guest RSVPs for one place.';

/** Warns when the ticket types cannot fill the capacity. */
function UnusedCapacityNotice({ control }) {
  const [capacity, ticketTypes] = useWatch({ control, name: ['capacity', 'ticketTypes'] });
  const totalQuantity = ticketTypes.reduce((total, type) => total + parseQuantity(type, capacity), 0);
  const hasUnusedCapacity = totalQuantity > 0 && totalQuantity < parseCount(capacity);

  if (!hasUnusedCapacity) return null;
  return (
    <Notice mood="warning">These tickets add up to {formatNumber(totalQuantity)}, fewer than your capacity.</Notice>
  );
}

/** Shows which PayPal account is paid, once any ticket type has a price. */
function PayeeCard({ control }) {
  const [currency, ticketTypes] = useWatch({ control, name: ['currency', 'ticketTypes'] });
  const hasPaidType = ticketTypes.some(({ price }) => parsePrice(price, currency).priceMinor > 0);

  if (!hasPaidType) return null;
  return (
    <RowsCard>
      <PayeeRow />
    </RowsCard>
  );
}

export function TicketsSection({ form: { control } }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'ticketTypes', keyName: 'key' });

  return (
    <Section title="Tickets" note={fields.length === 0 ? NO_TYPES_NOTE : undefined}>
      <Card>
        <TextField
          control={control}
          name="capacity"
          label="Capacity"
          placeholder="How many guests at most?"
          inputMode="numeric"
        />
        {fields.length > 0 && <CurrencyField control={control} />}
      </Card>
      {fields.map(({ key }, index) => (
        <TicketTypeCard key={key} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      <UnusedCapacityNotice control={control} />
      {fields.length < LIMITS.ticketTypes && (
        <Button kind="soft" icon="add" label="Add a ticket type" onPress={() => append(NEW_TICKET_TYPE)} />
      )}
      <PayeeCard control={control} />
    </Section>
  );
}
