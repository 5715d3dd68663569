import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

// Never cached on disk, because the owner can pause or delete their profile.
const CACHE_POLICY = 'memory';

export const prefetchPhotos = (urls) => Image.prefetch(urls, CACHE_POLICY);

/** A photo that fills its parent. */
export function DatingPhoto({ url }) {
  return (
    <Image
      source={url}
      cachePolicy={CACHE_POLICY}
      draggable={false}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
