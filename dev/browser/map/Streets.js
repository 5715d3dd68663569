import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import { useLayoutEffect, useRef } from 'react';
import { devUrl } from '../addresses';
import { createStreetStyle } from './streetStyle';

setWorkerUrl(`${devUrl}/dev/map/maplibre/maplibre-gl-worker.mjs`);

/** Renders Chicago's streets for `camera`. It handles no input. */
export default function Streets({ camera, padding, colours }) {
  const containerRef = useRef(null);
  const mapRef = useRef(null);
  const { lat, lng, zoom } = camera;
  const { top, bottom } = padding;

  useLayoutEffect(() => {
    const map = new MapLibreMap({ container: containerRef.current, interactive: false, attributionControl: false });
    mapRef.current = map;
    return () => map.remove();
  }, []);

  useLayoutEffect(() => {
    const container = containerRef.current;
    // Screenshots wait for `aria-busy` to clear.
    container.ariaBusy = 'true';
    mapRef.current.setStyle(createStreetStyle(colours)).once('idle', () => (container.ariaBusy = 'false'));
  }, [colours]);

  useLayoutEffect(() => {
    // MapLibre's tiles are 512 points wide, so its zoom levels are one lower than Google's.
    mapRef.current.jumpTo({ center: [lng, lat], zoom: zoom - 1, padding: { top, bottom, left: 0, right: 0 } });
  }, [lat, lng, zoom, top, bottom]);

  return (
    <>
      <div ref={containerRef} className="map-streets" data-testid="streets" />
      <small className="map-credit" style={{ bottom }}>
        © OpenStreetMap contributors
      </small>
    </>
  );
}
