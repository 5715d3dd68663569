import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, fixed } from '../../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { themedStyles, useTheme } from '../contexts/ThemeContext';
import { ZOOM } from './camera';

const HEAD_SIZE = 30;
const STEM_HEIGHT = 18;

/**
 * Selects a position by panning the map under a pin that is fixed at its centre.
 * @param {object} props
 * @param {import('@pinfolk/common/geo').Position} props.initial
 * @param {(position: import('@pinfolk/common/geo').Position) => void} props.onChange Called with the centre after
 *   each gesture.
 */
export function PinDropMap({ initial, zoom = ZOOM.street, onChange, style }) {
  const { MapView } = useServices();
  const theme = useTheme();
  const styles = useStyles();
  const [camera, setCamera] = useState({ lat: initial.lat, lng: initial.lng, zoom });

  function handleMove(nextCamera) {
    setCamera(nextCamera);
    onChange({ lat: nextCamera.lat, lng: nextCamera.lng });
  }

  return (
    <View style={[styles.frame, style]}>
      <MapView camera={camera} onMove={handleMove} theme={theme} style={StyleSheet.absoluteFill} />
      <View style={styles.pin}>
        <View style={styles.head} />
        <View style={styles.stem} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // The margin aligns the tip of the pin with the centre of the map.
  pin: { alignItems: 'center', marginBottom: HEAD_SIZE + STEM_HEIGHT, pointerEvents: 'none' },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    borderRadius: corner.pill,
    borderWidth: 4,
    borderColor: fixed.white,
    backgroundColor: colors.accent,
    boxShadow: `0 2px 8px ${fixed.scrim}`,
  },
  stem: { width: 3, height: STEM_HEIGHT, borderRadius: corner.pill, backgroundColor: colors.text },
}));
