import { readdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { VectorTile } from '@mapbox/vector-tile';
import express from 'express';
import { PbfReader } from 'pbf';

// Map data © OpenStreetMap contributors, under the ODbL.
const TILE_DIRECTORY = new URL('real-world/chicago/', import.meta.resolve('@mapbox/mvt-fixtures/package.json'));
const MAPLIBRE_DIRECTORY = dirname(fileURLToPath(import.meta.resolve('maplibre-gl')));

/** The tile features to keep, by the `kind` that the browser's style matches. Omitting `classes` keeps the layer. */
const FEATURE_KINDS = [
  { kind: 'water', layer: 'water' },
  { kind: 'park', layer: 'landuse', classes: ['park', 'grass', 'wood', 'cemetery'] },
  { kind: 'street', layer: 'road', classes: ['street', 'street_limited', 'link', 'motorway_link'] },
  { kind: 'mainRoad', layer: 'road', classes: ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'] },
  { kind: 'roadLabel', layer: 'road_label' },
  { kind: 'placeLabel', layer: 'place_label' },
];

const createFeature = (geometry, properties) => ({ type: 'Feature', geometry, properties });

// The tiles stop 4 km east of downtown. This approximate outline continues Lake Michigan beyond them.
const LAKE_OUTLINE = [
  [-87.584, 41.967],
  [-87.645, 41.967],
  [-87.67, 42.06],
  [-87.83, 42.3],
  [-87.8, 42.8],
  [-86.25, 42.8],
  [-86.6, 41.9],
  [-87.2, 41.62],
  [-87.42, 41.66],
  [-87.53, 41.73],
  [-87.565, 41.772],
  [-87.584, 41.8],
  [-87.584, 41.967],
];

function readTileFeatures(fileName) {
  const [zoom, x, y] = fileName.match(/\d+/g).map(Number);
  const { layers } = new VectorTile(new PbfReader(readFileSync(new URL(fileName, TILE_DIRECTORY))));

  return FEATURE_KINDS.filter(({ layer }) => layer in layers).flatMap(({ kind, layer, classes }) =>
    Array.from({ length: layers[layer].length }, (_, index) => layers[layer].feature(index))
      .filter(({ properties }) => !classes || classes.includes(properties.class))
      .map((feature) => createFeature(feature.toGeoJSON(x, y, zoom).geometry, { kind, name: feature.properties.name })),
  );
}

/** The tiles exist at zoom 13 only. Converted to GeoJSON, they render at every zoom. */
function buildGeoJson() {
  const lake = createFeature({ type: 'Polygon', coordinates: [LAKE_OUTLINE] }, { kind: 'water' });
  const features = [lake, ...readdirSync(TILE_DIRECTORY).flatMap(readTileFeatures)];
  return JSON.stringify({ type: 'FeatureCollection', features });
}

/** Serves the street data and the MapLibre worker for the browser entry's map. */
export function createStreetMapRouter() {
  let geoJson;
  return express
    .Router()
    .use('/maplibre', express.static(MAPLIBRE_DIRECTORY))
    .get('/chicago.json', (request, response) => {
      geoJson ??= buildGeoJson();
      response.type('json').send(geoJson);
    });
}
