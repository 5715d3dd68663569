import { getPointsPerKm } from '@pinfolk/app/components/map/camera';
import { lazy, Suspense } from 'react';
import { View } from 'react-native';
import { showsStreets } from '../addresses';
import { projectPosition } from '../map/projection';
import { useMapGestures } from '../map/useMapGestures';
import '../map/map.css';

const Streets = lazy(() => import('../map/Streets'));

// MapLibre throws without WebGL 2, which some headless and remote browsers lack.
const canRenderStreets = showsStreets && document.createElement('canvas').getContext('webgl2') !== null;

const NO_PADDING = { top: 0, bottom: 0 };

function RadiusCircle({ camera, circle, theme }) {
  const { x, y } = projectPosition(camera, circle);
  const radius = circle.radiusKm * getPointsPerKm({ lat: circle.lat, zoom: camera.zoom });
  return (
    <svg aria-hidden className="map-circle" width="1" height="1">
      <circle cx={x} cy={y} r={radius} fill={theme.map.radius} stroke={theme.colors.accent} strokeWidth="2" />
    </svg>
  );
}

function Marker({ camera, marker }) {
  const { label, zIndex, onPress, renderContent } = marker;
  const { x, y } = projectPosition(camera, marker);
  const props = { 'aria-label': label, className: 'map-marker', style: { left: x, top: y, zIndex } };

  return onPress ? (
    <button {...props} onClick={() => onPress()}>
      {renderContent()}
    </button>
  ) : (
    <div {...props} role="img">
      {renderContent()}
    </div>
  );
}

/**
 * Positions markers in the DOM over an optional street layer, so that they also work without WebGL.
 * @param {import('@pinfolk/app/services/device/MapView').MapViewProps} props
 */
export function MapView({ camera, onMove, theme, markers = [], circle, padding = NO_PADDING, style }) {
  const { visibleCamera, handlers } = useMapGestures(camera, onMove);
  const colours = { background: theme.map.land, color: theme.colors.muted };

  return (
    <View style={style}>
      <div role="group" aria-label="Street map" className="map" style={colours} {...handlers}>
        {canRenderStreets && (
          <Suspense>
            <Streets camera={visibleCamera} padding={padding} colours={theme.map} />
          </Suspense>
        )}
        <div className="map-origin" style={{ top: `calc(50% + ${(padding.top - padding.bottom) / 2}px)` }}>
          {circle && <RadiusCircle camera={visibleCamera} circle={circle} theme={theme} />}
          {markers.map((marker) => (
            <Marker key={marker.key} camera={visibleCamera} marker={marker} />
          ))}
        </div>
      </div>
    </View>
  );
}
