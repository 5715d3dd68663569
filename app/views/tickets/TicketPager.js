import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';

/** Steps through the tickets of one reservation. `onSelect` receives the id of the adjacent ticket. */
export function TicketPager({ tickets, ticketId, onSelect }) {
  const index = tickets.findIndex((ticket) => ticket.id === ticketId);
  const previous = tickets[index - 1];
  const next = tickets[index + 1];

  return (
    <View style={styles.pager}>
      <IconButton
        icon="arrow-back"
        label="Previous ticket"
        disabled={!previous}
        onPress={() => onSelect(previous.id)}
      />
      <Text variant="strong" aria-live="polite">
        Ticket {index + 1} of {tickets.length}
      </Text>
      <IconButton icon="arrow-forward" label="Next ticket" disabled={!next} onPress={() => onSelect(next.id)} />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
