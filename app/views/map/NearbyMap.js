import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Chip } from '../../components/Chip';
import { useLocation } from '../../components/contexts/LocationContext';
import { useServices } from '../../components/contexts/ServicesContext';
import { useTheme } from '../../components/contexts/ThemeContext';
import { fitCameraToCircle } from '../../components/map/camera';
import { space } from '../../constants/theme';
import { clusterItems, getExpansionCamera, isSmallCluster } from './clusters';
import { createClusterMarker, createOwnPositionMarker, createSearchedPlaceMarker } from './markers';

// Fractions of the shorter side of the unobscured map.
const CIRCLE_FILL_RATIO = 0.9;
const EXPANDED_CLUSTER_FILL_RATIO = 0.6;

/**
 * Draws `items` as pins. The camera follows the member, or the searched place, until a gesture or a tap moves it.
 * @param {object} props
 * @param {import('./layers').MapItem[]} props.items
 * @param {{ top: number, bottom: number }} props.padding The heights of the controls that overlay the map.
 * @param {(items: import('./layers').MapItem[]) => void} props.onOpenCluster Opens the picker.
 */
export function NearbyMap({ items, origin, radiusKm, padding, onOpenItem, onOpenCluster }) {
  const { MapView } = useServices();
  const theme = useTheme();
  const { fix, place, isRough } = useLocation();
  const { width, height } = useWindowDimensions();
  const viewportSize = Math.min(width, height - padding.top - padding.bottom);

  // A manual camera applies only to the radius and place at which it was set.
  const [manual, setManual] = useState(null);
  if (manual && (manual.radiusKm !== radiusKm || manual.place !== place)) setManual(null);
  const moveCamera = (camera) => setManual({ camera, radiusKm, place });

  // A rough cell's centre can be 700 m from the fix, and the circle must show the area that was searched.
  const centre = place ?? (fix && !isRough ? fix : origin);
  const camera = manual?.camera ?? fitCameraToCircle(centre, radiusKm, viewportSize * CIRCLE_FILL_RATIO);

  function handleClusterPress(cluster) {
    if (cluster.items.length === 1) return onOpenItem(cluster.items[0]);
    if (isSmallCluster(cluster)) return onOpenCluster(cluster.items);
    const expansionCamera = getExpansionCamera(cluster, viewportSize * EXPANDED_CLUSTER_FILL_RATIO);
    return expansionCamera ? moveCamera(expansionCamera) : onOpenCluster(cluster.items);
  }

  const markers = clusterItems(items, camera.zoom).map((cluster) =>
    createClusterMarker(cluster, () => handleClusterPress(cluster)),
  );
  if (fix) markers.push(createOwnPositionMarker(fix));
  if (place) markers.push(createSearchedPlaceMarker(place));

  return (
    <>
      <MapView
        camera={camera}
        onMove={moveCamera}
        theme={theme}
        markers={markers}
        circle={{ lat: centre.lat, lng: centre.lng, radiusKm }}
        padding={padding}
        style={StyleSheet.absoluteFill}
      />
      {manual && (
        <Chip
          icon="locate"
          label="Recentre"
          onPress={() => setManual(null)}
          style={[styles.recentre, theme.floating, { bottom: padding.bottom + space.xl }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  recentre: { position: 'absolute', alignSelf: 'center' },
});
