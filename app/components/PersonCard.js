import { PLATFORMS } from '@pinfolk/common/socialLinks';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { platformIcon } from '../utils/platformIcon';
import { Avatar } from './Avatar';
import { Chip, Chips } from './Chip';
import { useServices } from './contexts/ServicesContext';
import { Tag } from './Tag';
import { Text } from './Text';

const HERE_FOR_TAGS = { business: 'Here for business', friends: 'Here for friends', curious: 'Just curious' };

// A website is named by its host, so that nobody opens one blind.
const linkLabel = ({ platform, url }) => (platform === 'website' ? new URL(url).hostname : PLATFORMS[platform].label);

/**
 * All that a map face shows, for a card or a sheet.
 * @param {object} props
 * @param {import('@pinfolk/common/mapFace').MapFace & { distanceBand?: string }} props.person
 * @param {React.ReactNode} [props.action] An IconButton beside the name.
 */
export function PersonCard({ person, action }) {
  const { links } = useServices();
  const details = [person.displayName && person.handle, person.distanceBand].filter(Boolean).join(' · ');

  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <Avatar handle={person.handle} photoUrl={person.photoUrl} size={64} />
        <View style={styles.names}>
          <Text variant="heading">{person.displayName ?? person.handle}</Text>
          {Boolean(details) && (
            <Text variant="caption" tone="faint">
              {details}
            </Text>
          )}
          {person.hereFor && <Tag label={HERE_FOR_TAGS[person.hereFor]} style={styles.tag} />}
        </View>
        {action}
      </View>
      {Boolean(person.bio) && <Text tone="muted">{person.bio}</Text>}
      {person.links && (
        <Chips>
          {person.links.map((link, index) => (
            <Chip
              key={index}
              role="link"
              icon={platformIcon(link.platform)}
              label={linkLabel(link)}
              onPress={() => links.open(link.url)}
            />
          ))}
        </Chips>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
  tag: { marginTop: space.xs },
});
