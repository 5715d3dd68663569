import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { EventFacts } from '../../components/EventFacts';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useOnline } from '../../hooks/useConnection';
import { useEventTickets } from '../../hooks/useTickets';
import { GuestListRow } from '../guests/GuestListRow';
import { TicketTypeList } from './TicketTypeList';

const STATUS_NOTICES = {
  draft: { icon: 'lock-closed', mood: 'warning', children: 'This is a draft. Only you can see it.' },
  cancelled: { icon: 'close-circle', mood: 'danger', children: 'This event has been cancelled.' },
  ended: { icon: 'time', mood: 'neutral', children: 'This event has ended.' },
  removed: { icon: 'eye-off', mood: 'danger', children: 'A moderator took this event down. Only you can see it.' },
};

function HolderRows({ event }) {
  const navigation = useNavigation();
  const tickets = useEventTickets(event.id);
  if (tickets.length === 0) return null;

  return (
    <RowsCard>
      <Row
        icon="checkmark-circle"
        mood="success"
        title="You are going"
        subtitle={tickets.length === 1 ? 'Show your ticket' : `Show your ${tickets.length} tickets`}
        onPress={() => navigation.navigate('Ticket', { ticketId: tickets[0].id })}
      />
      <GuestListRow eventId={event.id} />
    </RowsCard>
  );
}

/** The sections that need more than an event's summary. */
function FullEventSections({ event }) {
  const navigation = useNavigation();
  const openReport = () => navigation.navigate('Report', { kind: 'event', targetId: event.id, name: event.title });

  return (
    <>
      {['draft', 'published'].includes(event.status) && <TicketTypeList event={event} />}
      {Boolean(event.description) && (
        <Section title="About">
          <Text selectable tone="muted">
            {event.description}
          </Text>
        </Section>
      )}
      {!event.mine && <Button small kind="plain" icon="flag" label="Report this event" onPress={openReport} />}
    </>
  );
}

export function EventDetails({ event, isSummary }) {
  const isOnline = useOnline();
  const statusNotice = STATUS_NOTICES[event.removed ? 'removed' : event.status];

  return (
    <>
      <View>
        <Text role="heading" variant="title">
          {event.title}
        </Text>
        {event.organiser && (
          <Text tone="faint">
            Hosted by {event.organiser.handle}
            {event.mine && ' (you)'}
          </Text>
        )}
      </View>
      <OfflineBanner />
      {statusNotice && <Notice {...statusNotice} />}
      {event.status === 'published' && <HolderRows event={event} />}
      <EventFacts event={event} />
      {isSummary && isOnline && <Spinner />}
      {!isSummary && <FullEventSections event={event} />}
    </>
  );
}
