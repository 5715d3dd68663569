import { useNavigation } from '@react-navigation/native';
import { RowsCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useStaffedEvents } from '../../hooks/useDoorStaff';
import { formatEventStart } from '../../utils/eventTimes';

/** The events that the member is door staff of, each opening its scanner. It renders nothing when there are none. */
export function StaffedEvents() {
  const navigation = useNavigation();
  const events = useStaffedEvents().data ?? [];

  if (events.length === 0) return null;
  return (
    <Section title="On the door">
      <RowsCard>
        {events.map((event) => (
          <Row
            key={event.id}
            icon="scan"
            title={event.title}
            subtitle={formatEventStart(event)}
            lines={2}
            onPress={() => navigation.navigate('Scanner', { eventId: event.id })}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
