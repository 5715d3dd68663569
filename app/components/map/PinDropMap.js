import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, fixed } from '../../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { themedStyles } from '../contexts/ThemeContext';
import { ZOOM } from './camera';

const HEAD = 30;
const STEM = 18;

/**
 * A map that moves under a fixed pin.
 * @param {object} props
 * @param {import('@pinfolk/common/geo').Position} props.initial
 * @param {(position: import('@pinfolk/common/geo').Position) => void} props.onChange Hears where each move ends.
 */
export function PinDropMap({ initial, zoom = ZOOM.street, onChange, style }) {
  const { MapView } = useServices();
  const styles = useStyles();
  const [camera, setCamera] = useState({ lat: initial.lat, lng: initial.lng, zoom });

  function move(moved) {
    setCamera(moved);
    onChange({ lat: moved.lat, lng: moved.lng });
  }

  return (
    <View style={[styles.frame, style]}>
      <MapView camera={camera} onMove={move} style={StyleSheet.absoluteFill} />
      <View style={styles.pin}>
        <View style={styles.head} />
        <View style={styles.stem} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // The margin puts the pin's tip, and not its middle, on the centre.
  pin: { alignItems: 'center', marginBottom: HEAD + STEM, pointerEvents: 'none' },
  head: {
    width: HEAD,
    height: HEAD,
    borderRadius: corner.pill,
    borderWidth: 4,
    borderColor: fixed.white,
    backgroundColor: colors.accent,
    boxShadow: `0 2px 8px ${fixed.scrim}`,
  },
  stem: { width: 3, height: STEM, borderRadius: corner.pill, backgroundColor: colors.text },
}));
