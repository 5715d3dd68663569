import { formatMoney } from '@pinfolk/common/money';
import { countSeats, getTotalMinor } from '@pinfolk/common/orderLines';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { formatCount } from '../../utils/format';

/** @param {{ lines: import('@pinfolk/common/orderLines').PricedLine[], currency: string }} props */
export const TotalLine = ({ lines, currency, style }) => (
  <View accessible aria-live="polite" style={[styles.line, style]}>
    <Text tone="muted">Total for {formatCount(countSeats(lines), 'ticket')}</Text>
    <Text variant="heading">{formatMoney(getTotalMinor(lines), currency)}</Text>
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
