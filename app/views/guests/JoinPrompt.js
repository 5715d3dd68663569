import { mapFace } from '@pinfolk/common/mapFace';
import { Button } from '../../components/Button';
import { Card, RowsCard } from '../../components/Card';
import { PersonCard } from '../../components/PersonCard';
import { Row } from '../../components/Row';
import { Body, Footer } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useGuestListActions } from '../../hooks/useGuests';
import { useMe } from '../../hooks/useMe';
import { formatCount } from '../../utils/format';

/** Shows what joining a guest list would share, before the member decides. */
export function JoinPrompt({ eventId, guestCount }) {
  const me = useMe();
  const { joinGuestList } = useGuestListActions(eventId);

  return (
    <>
      <Body>
        <RowsCard>
          <Row
            icon="people"
            title={
              guestCount > 0 ? `${formatCount(guestCount, 'guest has', 'guests have')} joined` : 'Be the first to join'
            }
            subtitle="Guests on the list see each other and can send chat requests"
          />
          <Row icon="eye-off" title="No position is shared" subtitle="It works while you are hidden from the map" />
          <Row icon="time" title="Leave whenever you like" subtitle="The list is erased a week after the event" />
        </RowsCard>
        <Section title="What other guests will see">
          <Card>
            <PersonCard person={mapFace(me)} />
          </Card>
        </Section>
      </Body>
      <Footer>
        <Button sends label="Join the list" onPress={joinGuestList} />
      </Footer>
    </>
  );
}
