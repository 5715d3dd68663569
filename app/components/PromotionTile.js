import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { PROMOTION_CATEGORIES } from '../constants/promotionCategories';
import { corner, fixed } from '../constants/theme';
import { Icon } from './Icon';

/** A square thumbnail that shows `imageUrl` if set, and otherwise the icon of `category`. */
export function PromotionTile({ category, imageUrl }) {
  return (
    <View aria-hidden style={styles.tile}>
      <Icon name={PROMOTION_CATEGORIES[category].icon} size={24} tone={fixed.onAmber} />
      {Boolean(imageUrl) && (
        <Image source={imageUrl} recyclingKey={imageUrl} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
    overflow: 'hidden',
    backgroundColor: fixed.amber,
  },
});
