import { useNavigation } from '@react-navigation/native';
import { RowsCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { formatCount } from '../../utils/format';

/** Links to the screens that manage an event. `canEdit` is false once the event has ended or been cancelled. */
export function ManageSection({ eventId, staffCount, canEdit }) {
  const navigation = useNavigation();
  // The event page links back here, so `pop` keeps the two from stacking up.
  const openScreen = (name) => navigation.navigate(name, { eventId }, { pop: true });

  return (
    <Section title="Manage">
      <RowsCard>
        <Row
          icon="people"
          title="Attendees"
          subtitle="Search, refund, export"
          onPress={() => openScreen('Attendees')}
        />
        <Row
          icon="megaphone"
          title="Announcements"
          subtitle="Write to every ticket holder"
          onPress={() => openScreen('Announcements')}
        />
        <Row
          icon="key"
          title="Door staff"
          subtitle={staffCount > 0 ? `You and ${formatCount(staffCount, 'other')} can scan` : 'Invite people to scan'}
          onPress={() => openScreen('DoorStaff')}
        />
        {canEdit && (
          <Row
            icon="create"
            title="Edit event"
            subtitle="Details, tickets, cancelling"
            onPress={() => openScreen('EventEditor')}
          />
        )}
        <Row icon="eye" title="Event page" subtitle="What guests see" onPress={() => openScreen('Event')} />
      </RowsCard>
    </Section>
  );
}
