import { formatReference } from '@pinfolk/common/ticketReference';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { EventCover } from '../../components/EventCover';
import { Icon } from '../../components/Icon';
import { QrCode } from '../../components/QrCode';
import { Text } from '../../components/Text';
import { corner, day, fixed, MOODS, space } from '../../constants/theme';
import { formatEventStart } from '../../utils/eventTimes';
import { describeTicketStatus } from './ticketStatus';

// The card is white in both themes, for the scanner, so its text always uses the day palette.
const { colors } = day;

const COVER_SCRIM = ['transparent', fixed.scrim, fixed.scrim];

function TicketStatus({ label, mood, icon, detail, iconSize }) {
  const color = colors[MOODS[mood].tone];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={iconSize} tone={color} />
      <Text variant="heading" tone={color} centred>
        {label}
      </Text>
      <Text variant="caption" tone={colors.muted} centred>
        {detail}
      </Text>
    </View>
  );
}

/** One ticket as it is shown at the door. A cancelled ticket has no QR code. */
export function TicketCard({ ticket }) {
  const status = describeTicketStatus(ticket);
  const isCancelled = ticket.status === 'cancelled';

  return (
    <Card style={styles.card}>
      <EventCover event={ticket.event} style={styles.cover}>
        <LinearGradient colors={COVER_SCRIM} style={StyleSheet.absoluteFill} />
        <Text role="heading" aria-level={2} variant="heading" tone={fixed.white} numberOfLines={2}>
          {ticket.event.title}
        </Text>
        <Text variant="control" tone={fixed.white}>
          {formatEventStart(ticket.event)}
        </Text>
      </EventCover>
      <View style={styles.content}>
        {status && <TicketStatus {...status} iconSize={isCancelled ? 64 : 28} />}
        {!isCancelled && <QrCode value={ticket.code} label="Ticket QR code" size={208} />}
        <Text
          selectable
          variant="heading"
          tone={colors.text}
          centred
          style={[styles.reference, isCancelled && styles.voided]}
        >
          {formatReference(ticket.reference)}
        </Text>
        <Text tone={colors.faint} centred>
          {[ticket.typeName, ticket.holderName].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, backgroundColor: fixed.white },
  cover: {
    minHeight: 108,
    justifyContent: 'flex-end',
    padding: space.lg,
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg,
  },
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  status: { alignItems: 'center', paddingTop: space.lg },
  reference: { letterSpacing: 2 },
  voided: { marginTop: space.lg, textDecorationLine: 'line-through' },
});
