import { formatPrice } from '@pinfolk/common/money';
import { getSalesStatus } from '@pinfolk/common/ticketSales';
import { SECOND } from '@pinfolk/common/time';
import { RowsCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { formatAvailability } from '../../utils/ticketAvailability';

export function TicketTypeList({ event }) {
  const now = useNow(SECOND);

  return (
    <Section title="Tickets">
      <RowsCard>
        {event.ticketTypes.map((type) => (
          <Row
            key={type.id}
            title={type.name}
            subtitle={formatAvailability(event, type, now)}
            trailing={
              <Text variant="strong" tone={getSalesStatus(type, now) === 'on_sale' ? 'text' : 'faint'}>
                {formatPrice(type.priceMinor, type.currency)}
              </Text>
            }
          />
        ))}
      </RowsCard>
    </Section>
  );
}
