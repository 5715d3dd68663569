import { Image } from 'expo-image';
import { View } from 'react-native';
import { corner, space } from '../constants/theme';
import { describePromotion } from '../utils/describePromotion';
import { Chip, Chips } from './Chip';
import { useServices } from './contexts/ServicesContext';
import { themedStyles } from './contexts/ThemeContext';
import { PromotionTile } from './PromotionTile';
import { Text } from './Text';

/** Renders a promotion's public fields, in its sheet and in the editor's preview. */
export function PromotionCard({ promotion }) {
  const styles = useStyles();
  const { links } = useServices();
  const { name, category, text, imageUrl, link } = promotion;

  return (
    <View style={styles.card}>
      {Boolean(imageUrl) && <Image source={imageUrl} accessibilityLabel={`Picture of ${name}`} style={styles.image} />}
      <View style={styles.header}>
        <PromotionTile category={category} />
        <View style={styles.titles}>
          <Text variant="heading">{name}</Text>
          <Text variant="caption" tone="faint">
            Promoted · {describePromotion(promotion)}
          </Text>
        </View>
      </View>
      <Text tone="muted">{text}</Text>
      {Boolean(link) && (
        <Chips>
          <Chip role="link" icon="globe-outline" label={new URL(link).hostname} onPress={() => links.open(link)} />
        </Chips>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: space.md },
  image: { aspectRatio: 2.2, borderRadius: corner.md, backgroundColor: colors.well },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1 },
}));
