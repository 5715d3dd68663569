import { LIMITS } from '@pinfolk/common/limits';
import { countSeats } from '@pinfolk/common/orderLines';
import { holderNameSchema } from '@pinfolk/common/schemas/orders';
import { SECOND } from '@pinfolk/common/time';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card, RowsCard } from '../../components/Card';
import { FormBody } from '../../components/form/FormBody';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Footer } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { EventSummaryRow } from './EventSummaryRow';
import { QuantityRow } from './QuantityRow';
import { SalesUnavailable } from './SalesUnavailable';
import { buildSelection, getInitialQuantities } from './selection';
import { TotalLine } from './TotalLine';

/**
 * The first step of checkout: quantities, an optional name, and the total.
 * @param {{ event: object, previousOrder: object | null, onSubmit: (selection: object) => Promise<void> }} props
 */
export function TicketSelection({ event, previousOrder, onSubmit }) {
  const now = useNow(SECOND);
  const { handle } = useMe();
  const form = useSchemaForm(holderNameSchema, { holderName: previousOrder?.holderName ?? '' });
  const [quantities, setQuantities] = useState(() => getInitialQuantities(event, previousOrder, now));

  const hasActiveHold = previousOrder?.status === 'held' && now < Date.parse(previousOrder.heldUntil);
  const lines = buildSelection(event, quantities, hasActiveHold ? previousOrder.lines : [], now);
  if (event.status !== 'published' || lines.every((line) => line.maxQty === 0)) {
    return <SalesUnavailable event={event} lines={lines} />;
  }

  const seatCount = countSeats(lines);
  const limitNote = `You can buy up to ${LIMITS.ticketsPerOrder} tickets at a time.`;
  const chosenLines = lines.filter((line) => line.qty > 0).map(({ ticketTypeId, qty }) => ({ ticketTypeId, qty }));
  const handlePay = form.submit(({ holderName }) => onSubmit({ lines: chosenLines, holderName }));

  return (
    <>
      <FormBody form={form}>
        <RowsCard>
          <EventSummaryRow event={event} />
        </RowsCard>
        <Section title="Tickets" note={seatCount === LIMITS.ticketsPerOrder && limitNote}>
          <RowsCard>
            {lines.map((line) => (
              <QuantityRow
                key={line.ticketTypeId}
                line={line}
                currency={event.currency}
                onChange={(qty) => setQuantities({ ...quantities, [line.ticketTypeId]: qty })}
              />
            ))}
          </RowsCard>
        </Section>
        <Card>
          <TextField
            control={form.control}
            name="holderName"
            label="Name on the tickets (optional)"
            hint={`For the organiser and their door staff. Without it, they see ${handle}.`}
            autoCapitalize="words"
            autoComplete="name"
            returnKeyType="done"
          />
        </Card>
        <Notice icon="time">Your seats are held for 10 minutes while you pay.</Notice>
      </FormBody>
      <Footer>
        <TotalLine lines={lines} currency={event.currency} />
        <Button sends icon="logo-paypal" label="Pay with PayPal" disabled={seatCount === 0} onPress={handlePay} />
        <Text variant="caption" tone="faint" centred>
          PayPal tells the seller your name and email.
        </Text>
      </Footer>
    </>
  );
}
