import { devUrl } from '../addresses';

const matchKind = (kind) => ['==', ['get', 'kind'], kind];

const scaleWidth = (atZoom10, atZoom17) => ['interpolate', ['exponential', 1.6], ['zoom'], 10, atZoom10, 17, atZoom17];

/** Returns the MapLibre style for the GeoJSON that dev/server/streetMap.js serves, in the theme's `map` colours. */
export function createStreetStyle({ land, water, park, road, label }) {
  const textPaint = { 'text-color': label, 'text-halo-color': land, 'text-halo-width': 1.2 };
  const textLayout = { 'text-field': ['get', 'name'], 'text-font': ['sans-serif'], 'text-padding': 18 };
  const layers = [
    { id: 'park', type: 'fill', paint: { 'fill-color': park } },
    { id: 'water', type: 'fill', paint: { 'fill-color': water } },
    { id: 'street', type: 'line', minzoom: 10, paint: { 'line-color': road, 'line-width': scaleWidth(0.3, 12) } },
    { id: 'mainRoad', type: 'line', paint: { 'line-color': road, 'line-width': scaleWidth(0.9, 20) } },
    {
      id: 'roadLabel',
      type: 'symbol',
      minzoom: 12.5,
      layout: { ...textLayout, 'symbol-placement': 'line', 'text-size': 10 },
      paint: textPaint,
    },
    {
      id: 'placeLabel',
      type: 'symbol',
      maxzoom: 12.5,
      layout: { ...textLayout, 'text-size': 11, 'text-max-width': 7 },
      paint: textPaint,
    },
  ];

  return {
    version: 8,
    transition: { duration: 0 },
    sources: { streets: { type: 'geojson', data: `${devUrl}/dev/map/chicago.json` } },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': land } },
      ...layers.map((layer) => ({ ...layer, source: 'streets', filter: matchKind(layer.id) })),
    ],
  };
}
