import { useState } from 'react';
import { useStored } from '../../hooks/useStored';
import { LAYERS } from './layers';

const ALL_LAYERS = Object.keys(LAYERS);
const INITIAL_RADIUS_KM = 1;

/** The member's choice of layers, radius and "here for". Only the layers persist between launches. */
export function useMapFilters() {
  const [layers = ALL_LAYERS, saveLayers] = useStored('mapLayers', ALL_LAYERS);
  const [radiusKm, setRadiusKm] = useState(INITIAL_RADIUS_KM);
  const [hereFor, setHereFor] = useState(null);

  const toggleLayer = (layer) =>
    saveLayers(layers.includes(layer) ? layers.filter((other) => other !== layer) : [...layers, layer]);

  return { layers, toggleLayer, radiusKm, setRadiusKm, hereFor, setHereFor };
}
