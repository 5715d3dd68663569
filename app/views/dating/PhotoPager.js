import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MAX_TAP_DISTANCE } from '../../constants/dating';
import { corner, fixed, space } from '../../constants/theme';
import { DatingPhoto, prefetchPhotos } from './DatingPhoto';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'Next photo' }];

/** Fills its parent with one of `urls`. A tap on the right half shows the next, and on the left half the previous. */
export function PhotoPager({ urls, name }) {
  const [selectedUrl, setSelectedUrl] = useState();
  const [width, setWidth] = useState(0);
  const index = Math.max(0, urls.indexOf(selectedUrl));
  const moveSelection = (step) => setSelectedUrl(urls[(index + step + urls.length) % urls.length]);

  useEffect(() => {
    prefetchPhotos(urls);
  }, [urls]);

  const tap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(({ x }) => moveSelection(x < width / 2 ? -1 : 1));

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="img"
        aria-label={`${name}, photo ${index + 1} of ${urls.length}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => moveSelection(1)}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={StyleSheet.absoluteFill}
      >
        <DatingPhoto url={urls[index]} />
        {urls.length > 1 && (
          <View style={styles.indicator}>
            {urls.map((url, segmentIndex) => (
              <View key={url} style={[styles.segment, segmentIndex === index && styles.selected]} />
            ))}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', gap: space.xs, marginHorizontal: space.xl, marginTop: space.md },
  segment: { flex: 1, height: 4, borderRadius: corner.pill, backgroundColor: fixed.scrim, opacity: 0.45 },
  selected: { backgroundColor: fixed.white, opacity: 1, boxShadow: `0 0 2px ${fixed.scrim}` },
});
