import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { corner, EVENT_COVERS } from '../constants/theme';
import { pickBy } from '../utils/pickBy';

const GRADIENT_START = { x: 0.2, y: 0 };
const GRADIENT_END = { x: 0.8, y: 1 };

/** An event's cover image, over a gradient derived from its id. `style` sets the size, and `children` overlay it. */
export function EventCover({ event: { id, coverUrl }, style, children }) {
  const { gradient, sun } = pickBy(id, EVENT_COVERS);

  return (
    <View style={[styles.cover, { backgroundColor: gradient[0] }, style]}>
      <LinearGradient colors={gradient} start={GRADIENT_START} end={GRADIENT_END} style={StyleSheet.absoluteFill} />
      {coverUrl ? (
        <Image source={coverUrl} recyclingKey={coverUrl} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        <View style={[styles.sun, { backgroundColor: sun }]} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  sun: { position: 'absolute', top: '16%', right: '20%', height: '32%', aspectRatio: 1, borderRadius: corner.pill },
});
