import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/EmptyState';
import { Body } from '../../components/Screen';
import { closeScreen } from '../../utils/closeScreen';

const EXPLANATIONS = {
  cancelled: { icon: 'close-circle', title: 'Event cancelled', message: 'The organiser has called this event off.' },
  notOpen: { icon: 'time', title: 'Not on sale yet', message: 'The event’s page says when tickets go on sale.' },
  closed: { icon: 'lock-closed', title: 'Sales have closed', message: 'Tickets for this event are no longer on sale.' },
  soldOut: {
    icon: 'ticket',
    title: 'Sold out',
    message: 'Every seat is sold or held. Seats that are not paid for come back within 10 minutes.',
  },
};

function getReason(event, lines) {
  if (event.status === 'cancelled') return 'cancelled';
  if (event.status === 'ended' || lines.every((line) => line.salesStatus === 'closed')) return 'closed';
  return lines.some((line) => line.salesStatus === 'not_open') ? 'notOpen' : 'soldOut';
}

/**
 * Explains why none of `lines` can be bought.
 * @param {{ event: object, lines: import('./selection').SelectionLine[] }} props
 */
export function SalesUnavailable({ event, lines }) {
  const navigation = useNavigation();
  const action = { label: 'Back to the event', kind: 'soft', onPress: () => closeScreen(navigation) };
  return (
    <Body>
      <EmptyState {...EXPLANATIONS[getReason(event, lines)]} action={action} />
    </Body>
  );
}
