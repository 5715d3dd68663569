import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { AVATAR_COLOURS, fixed } from '../constants/theme';
import { pickBy } from '../utils/pickBy';
import { Icon } from './Icon';

const GLYPHS = ['planet', 'leaf', 'flame', 'paw', 'rocket', 'fish', 'flower', 'diamond', 'moon', 'boat', 'telescope'];

/** A photo or, for someone who shows none, a colour and a glyph that derive from their handle. */
export function Avatar({ handle, photoUrl, size = 48, style, onPhotoDisplay }) {
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor: pickBy(handle, AVATAR_COLOURS) };

  return (
    <View aria-hidden style={[styles.avatar, circle, style]}>
      <Icon name={pickBy(handle, GLYPHS)} size={size * 0.5} tone={fixed.white} />
      {Boolean(photoUrl) && (
        // Not cached on disk, since its owner may take it back.
        <Image
          source={photoUrl}
          recyclingKey={photoUrl}
          cachePolicy="memory"
          onDisplay={onPhotoDisplay}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
