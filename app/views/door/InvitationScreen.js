import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { EventCover } from '../../components/EventCover';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { Body, Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { corner, space } from '../../constants/theme';
import { useAcceptInvitation, useInvitation } from '../../hooks/useDoorStaff';
import { useMe } from '../../hooks/useMe';
import { formatEventStart } from '../../utils/eventTimes';

function InvitationDetails({ event }) {
  const { handle } = useMe();
  return (
    <Body>
      <EventCover event={event} style={styles.cover} />
      <View style={styles.summary}>
        <Text role="heading" aria-level={2} variant="title">
          {event.title}
        </Text>
        <Text tone="muted">{[formatEventStart(event), event.venueName].filter(Boolean).join('\n')}</Text>
      </View>
      <RowsCard>
        <Row icon="scan" title="Scan tickets" subtitle="And find guests by name, at this event only" />
        <Row icon="eye" title={`You appear as ${handle}`} subtitle="To the organiser and other door staff" />
      </RowsCard>
    </Body>
  );
}

/** Opened by a door staff invitation's link, with `{ token }`. */
export function InvitationScreen({ navigation, route }) {
  const { token } = route.params;
  const query = useInvitation(token);
  const acceptInvitation = useAcceptInvitation();

  async function handleAccept() {
    await acceptInvitation(token);
    navigation.replace('Scanner', { eventId: query.data.event.id });
  }

  return (
    <Screen title="Help at the door">
      <Loaded query={query}>
        {({ event, canScan }) => (
          <>
            <InvitationDetails event={event} />
            <Footer>
              <Button sends label={canScan ? 'Open scanner' : 'Accept invitation'} onPress={handleAccept} />
              <Text variant="caption" tone="faint" centred>
                You will find it again in Events, under Hosting.
              </Text>
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { height: 150, borderRadius: corner.lg },
  summary: { gap: space.xs },
});
