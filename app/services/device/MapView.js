import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import GoogleMap, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

/** @typedef {import('../../components/map/camera').Camera} Camera */

/**
 * @typedef {object} MapMarker
 * @property {string} key Must change whenever the appearance does, because Google Maps draws a snapshot of the view.
 * @property {number} lat
 * @property {number} lng
 * @property {string} label The accessibility label.
 * @property {number} zIndex
 * @property {(redraw?: () => void) => React.ReactNode} renderContent Content calls `redraw` after an image loads.
 * @property {() => void} [onPress]
 */

/**
 * @typedef {object} MapViewProps
 * @property {Camera} camera The map animates to each new value, except one that `onMove` reported.
 * @property {(camera: Camera) => void} onMove Called when a pan or zoom gesture ends.
 * @property {typeof import('../../constants/theme').day} theme
 * @property {MapMarker[]} [markers] Each is centred on its position.
 * @property {{ lat: number, lng: number, radiusKm: number }} [circle]
 * @property {{ top: number, bottom: number }} [padding] Space under overlays. The camera centres on the remainder.
 * @property {import('react-native').ViewStyle} [style]
 */

const ANIMATION_MS = 350;
const INITIAL_TRACKING_MS = 1000;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const toGoogleCamera = (camera) => ({ center: toCoordinate(camera), zoom: camera.zoom, heading: 0, pitch: 0 });

const createMapStyle = ({ land, water, park, road, label }) => [
  { elementType: 'geometry', stylers: [{ color: land }] },
  { elementType: 'labels.text.fill', stylers: [{ color: label }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
];

/** @param {{ marker: MapMarker }} props */
function SnapshotMarker({ marker }) {
  const [nativeMarker, setNativeMarker] = useState(null);
  // `tracksViewChanges` takes a new snapshot on every frame, so it is on only while the first layout settles.
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), INITIAL_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      ref={setNativeMarker}
      coordinate={toCoordinate(marker)}
      anchor={CENTRE_ANCHOR}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.label}
      tracksViewChanges={isTracking}
      onPress={() => marker.onPress?.()}
    >
      {/* Android sizes the snapshot from the first native child, so this view must not be flattened. */}
      <View collapsable={false}>{marker.renderContent(() => nativeMarker?.redraw())}</View>
    </Marker>
  );
}

/** @param {MapViewProps} props */
export function MapView({ camera, onMove, theme, markers = [], circle, padding, style }) {
  const mapRef = useRef(null);
  const reportedCamera = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [initialCamera] = useState(() => toGoogleCamera(camera));
  const isMotionReduced = useReducedMotion();
  const { lat, lng, zoom } = camera;

  useEffect(() => {
    const reported = reportedCamera.current;
    reportedCamera.current = null;
    if (!isReady || (reported?.lat === lat && reported.lng === lng && reported.zoom === zoom)) return;
    const googleCamera = toGoogleCamera({ lat, lng, zoom });
    if (isMotionReduced) mapRef.current.setCamera(googleCamera);
    else mapRef.current.animateCamera(googleCamera, { duration: ANIMATION_MS });
  }, [isReady, isMotionReduced, lat, lng, zoom]);

  async function handleRegionChangeComplete(_region, { isGesture }) {
    if (!isGesture) return;
    // The region has no zoom, and its centre ignores `mapPadding`.
    const { center, zoom: nextZoom } = await mapRef.current.getCamera();
    reportedCamera.current = { lat: center.latitude, lng: center.longitude, zoom: nextZoom };
    onMove(reportedCamera.current);
  }

  return (
    <GoogleMap
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      customMapStyle={createMapStyle(theme.map)}
      // Android applies `mapPadding` to its native map without a null check, so it is passed only once that exists.
      mapPadding={isReady && padding ? { left: 0, right: 0, ...padding } : undefined}
      paddingAdjustmentBehavior="never"
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChangeComplete}
      style={style}
    >
      {circle && (
        <Circle
          center={toCoordinate(circle)}
          radius={circle.radiusKm * 1000}
          strokeWidth={2}
          strokeColor={theme.colors.accent}
          fillColor={theme.map.radius}
        />
      )}
      {markers.map((marker) => (
        <SnapshotMarker key={`${theme.isNight}:${marker.key}`} marker={marker} />
      ))}
    </GoogleMap>
  );
}
