import { isOnline } from '@pinfolk/common/schemas/events';
import { StyleSheet, View } from 'react-native';
import { corner, space } from '../constants/theme';
import { formatEventStart } from '../utils/eventTimes';
import { Card } from './Card';
import { EventCover } from './EventCover';
import { Tag } from './Tag';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A list card with an event's cover, start, title and location. `summary` and `tag` (Tag's props) are its last line. */
export function EventRowLayout({ event, summary, tag, trailing, onPress }) {
  const unbreakableDistance = event.distanceBand?.replace(/ /g, '\u00A0');
  const onlineLabel = event.venueName ? 'Also online' : 'Online';
  const locations = [event.venueName, unbreakableDistance, isOnline(event) && onlineLabel].filter(Boolean);

  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <EventCover event={event} style={styles.cover} />
        <View style={styles.details}>
          <Text variant="control" tone="accentText" numberOfLines={2}>
            {formatEventStart(event)}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" tone="faint" numberOfLines={2}>
            {locations.join(' · ')}
          </Text>
          <View style={styles.summary}>
            {Boolean(summary) && <Text variant="control">{summary}</Text>}
            {tag && <Tag {...tag} style={styles.tag} />}
          </View>
        </View>
        {trailing}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  cover: { width: 84, height: 84, borderRadius: corner.md },
  details: { flex: 1, gap: 2 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  tag: { paddingVertical: 1 },
});
