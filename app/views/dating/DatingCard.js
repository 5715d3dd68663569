import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { themedStyles } from '../../components/contexts/ThemeContext';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { corner, fixed, PHOTO_SHADE, space } from '../../constants/theme';
import { PhotoPager } from './PhotoPager';

// A longer name is set smaller, so that it does not cover the photo.
const MAX_TITLE_NAME_LENGTH = 12;

/** A dating face that fills its parent. It has a details button when given `onOpenDetails`. */
export function DatingCard({ card, onOpenDetails }) {
  const styles = useStyles();
  const nameVariant = card.name.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title';

  return (
    <View style={styles.card}>
      <PhotoPager urls={card.photos} name={card.name} />
      <View style={styles.caption}>
        <LinearGradient colors={PHOTO_SHADE} locations={[0, 0.4, 1]} style={styles.shade} />
        <View style={styles.text}>
          <Text role="heading" aria-level={2} variant={nameVariant} tone={fixed.white}>
            {card.name}, {card.age}
          </Text>
          {Boolean(card.distanceBand) && (
            <Text variant="caption" tone={fixed.white}>
              {card.distanceBand} away
            </Text>
          )}
          {Boolean(card.bio) && (
            <Text tone={fixed.white} numberOfLines={2}>
              {card.bio}
            </Text>
          )}
        </View>
        {onOpenDetails && (
          <IconButton kind="floating" icon="chevron-up" label={`More about ${card.name}`} onPress={onOpenDetails} />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ raised }) => ({
  card: { ...raised, flex: 1, justifyContent: 'flex-end', borderRadius: corner.xl, overflow: 'hidden' },
  // Taps on the text fall through to the photo.
  caption: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.md,
    padding: space.lg,
    paddingTop: space.xxl * 2,
    pointerEvents: 'box-none',
  },
  shade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  text: { flex: 1, gap: 2, pointerEvents: 'none' },
}));
