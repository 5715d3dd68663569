import { formatPrice } from '@pinfolk/common/money';
import { getSalesStatus, SALES_STATUS_LABELS } from '@pinfolk/common/ticketSales';
import { SECOND } from '@pinfolk/common/time';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/contexts/DialogContext';
import { Footer } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { useActiveHold } from '../../hooks/useOrders';
import { useEventTickets, useRsvp } from '../../hooks/useTickets';
import { showToast } from '../../utils/toast';

// When no type is on sale, the footer reports the first of these statuses that any type has.
const UNAVAILABLE_STATUSES = ['not_open', 'sold_out', 'closed'];

function LowestPrice({ types }) {
  const prices = types.map((type) => type.priceMinor);
  return (
    <View style={styles.price}>
      <Text variant="caption" tone="faint">
        {new Set(prices).size > 1 ? 'From' : 'Price'}
      </Text>
      <Text variant="heading">{formatPrice(Math.min(...prices), types[0].currency)}</Text>
    </View>
  );
}

function RsvpButton({ eventId, freeTypes, kind }) {
  const dialog = useDialog();
  const sendRsvp = useRsvp();

  async function handlePress() {
    const options = freeTypes.map(({ id, name }) => ({ value: id, label: name }));
    const ticketTypeId =
      options.length > 1 ? await dialog.choose({ title: 'Which ticket?', options }) : options[0].value;
    if (!ticketTypeId) return;
    await sendRsvp(eventId, ticketTypeId);
    showToast('Your place is booked');
  }

  return <Button sends kind={kind} label="RSVP" onPress={handlePress} style={styles.button} />;
}

/** Offers RSVP and Buy for the ticket types that are on sale, or says why there are none. */
export function BookingFooter({ event }) {
  const navigation = useNavigation();
  const now = useNow(SECOND);
  const tickets = useEventTickets(event.id);
  const hold = useActiveHold(event.id).data;
  const hasRsvp = tickets.some((ticket) => !ticket.orderId);

  const statuses = event.ticketTypes.map((type) => getSalesStatus(type, now));
  const typesOnSale = event.ticketTypes.filter((_, index) => statuses[index] === 'on_sale');
  const paidTypes = typesOnSale.filter((type) => type.priceMinor > 0);
  const freeTypes = typesOnSale.filter((type) => type.priceMinor === 0);
  const canBuy = paidTypes.length > 0;
  const canRsvp = freeTypes.length > 0 && !hasRsvp;

  const openCheckout = () => navigation.navigate('Checkout', { eventId: event.id });

  // The member's own hold can be what sold the event out, so it takes precedence.
  if (hold && now < Date.parse(hold.heldUntil)) {
    return (
      <Footer>
        <Button label="Return to your order" icon="time" onPress={openCheckout} />
      </Footer>
    );
  }

  if (!canBuy && !canRsvp) {
    if (tickets.length > 0) return null;
    const status = UNAVAILABLE_STATUSES.find((candidate) => statuses.includes(candidate));
    return (
      <Footer>
        <Text role="status" variant="heading" tone="faint" centred style={styles.unavailable}>
          {SALES_STATUS_LABELS[status]}
        </Text>
      </Footer>
    );
  }

  return (
    <Footer style={styles.footer}>
      {canBuy !== canRsvp && <LowestPrice types={canBuy ? paidTypes : freeTypes} />}
      {canRsvp && <RsvpButton eventId={event.id} freeTypes={freeTypes} kind={canBuy ? 'soft' : 'primary'} />}
      {canBuy && <Button sends label="Buy tickets" onPress={openCheckout} style={styles.button} />}
    </Footer>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center' },
  price: { minWidth: '36%', paddingRight: space.sm },
  button: { flex: 1 },
  unavailable: { paddingVertical: space.md },
});
