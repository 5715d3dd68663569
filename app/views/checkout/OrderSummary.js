import { formatMoney } from '@pinfolk/common/money';
import { StyleSheet } from 'react-native';
import { RowsCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { EventSummaryRow } from './EventSummaryRow';
import { TotalLine } from './TotalLine';

export const OrderSummary = ({ event, order: { lines, currency, holderName } }) => (
  <Section title="Your order" note={holderName && `In the name of ${holderName}`}>
    <RowsCard>
      <EventSummaryRow event={event} />
      {lines.map(({ ticketTypeId, name, qty, priceMinor }) => (
        <Row
          key={ticketTypeId}
          title={name}
          subtitle={`${qty} × ${formatMoney(priceMinor, currency)}`}
          trailing={<Text variant="strong">{formatMoney(qty * priceMinor, currency)}</Text>}
        />
      ))}
      <TotalLine lines={lines} currency={currency} style={styles.total} />
    </RowsCard>
  </Section>
);

const styles = StyleSheet.create({
  total: { paddingVertical: space.md },
});
