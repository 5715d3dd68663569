import { LIMITS } from '@pinfolk/common/limits';
import { formatMoney } from '@pinfolk/common/money';
import { SALES_STATUS_LABELS } from '@pinfolk/common/ticketSales';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';

const Stepper = ({ line: { name, qty, maxQty }, onChange }) => (
  <View style={styles.stepper}>
    <IconButton icon="remove" label={`Remove one ${name}`} disabled={qty === 0} onPress={() => onChange(qty - 1)} />
    <Text variant="strong" centred style={styles.quantity}>
      {qty}
    </Text>
    <IconButton icon="add" label={`Add one ${name}`} disabled={qty === maxQty} onPress={() => onChange(qty + 1)} />
  </View>
);

/** @param {{ line: import('./selection').SelectionLine, currency: string, onChange: (qty: number) => void }} props */
export function QuantityRow({ line, currency, onChange }) {
  const { name, priceMinor, availableCount, salesStatus } = line;
  const price = formatMoney(priceMinor, currency);

  if (availableCount === 0) {
    const tag = <Tag label={SALES_STATUS_LABELS[salesStatus]} mood="neutral" style={styles.tag} />;
    return <Row title={name} subtitle={price} trailing={tag} />;
  }
  return (
    <Row
      title={name}
      subtitle={availableCount <= LIMITS.ticketsPerOrder ? `${price} · ${availableCount} left` : price}
      trailing={<Stepper line={line} onChange={onChange} />}
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  quantity: { minWidth: 32, fontVariant: ['tabular-nums'] },
  tag: { alignSelf: 'center' },
});
