import { StyleSheet } from 'react-native';
import { EventCover } from '../../components/EventCover';
import { Row } from '../../components/Row';
import { corner } from '../../constants/theme';
import { formatEventStart } from '../../utils/eventTimes';

export const EventSummaryRow = ({ event }) => (
  <Row
    leading={<EventCover event={event} style={styles.cover} />}
    title={event.title}
    subtitle={formatEventStart(event)}
    lines={2}
  />
);

const styles = StyleSheet.create({
  cover: { width: 52, height: 52, borderRadius: corner.md },
});
