import { Image } from 'expo-image';
import { View } from 'react-native';
import { themedStyles } from '../../components/contexts/ThemeContext';
import { PersonCard } from '../../components/PersonCard';
import { Text } from '../../components/Text';
import { corner, space } from '../../constants/theme';
import { DatingTag } from './DatingTag';

function DatingFaceCard({ face }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Text variant="heading" style={styles.name}>
          {face.name}, {face.age}
        </Text>
        <DatingTag />
      </View>
      <View style={styles.photos}>
        {face.photos.map((url, index) => (
          <Image
            key={url}
            source={url}
            cachePolicy="memory"
            accessibilityLabel={`Photo ${index + 1} of ${face.name}`}
            style={styles.photo}
          />
        ))}
      </View>
      {Boolean(face.bio) && <Text tone="muted">{face.bio}</Text>}
    </View>
  );
}

/** The full profile of the face that a chat or a request belongs to. */
export function PeerCard({ peer, source }) {
  return source === 'dating' ? <DatingFaceCard face={peer} /> : <PersonCard person={peer} />;
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  photo: { width: '31%', aspectRatio: 3 / 4, borderRadius: corner.md, backgroundColor: colors.well },
}));
