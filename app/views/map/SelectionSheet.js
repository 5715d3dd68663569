import { useEffect } from 'react';
import { useRealtimeEvent } from '../../components/contexts/RealtimeContext';
import { PersonSheet } from '../../components/PersonSheet';
import { PromotionSheet } from '../../components/PromotionSheet';

/**
 * The sheet for a selected person or promotion. It stays open if a refresh merely omits the item, so that a typed note
 * survives, and closes when the person leaves the map or the item's layer becomes unavailable.
 * @param {object} props
 * @param {import('./layers').MapItem} props.selectedItem
 * @param {ReturnType<typeof import('./useMapItems').useMapItems>} props.results
 */
export function SelectionSheet({ selectedItem, results, onClose }) {
  const { id, layer, data } = results.items.find((item) => item.id === selectedItem.id) ?? selectedItem;
  const isLayerActive = results.activeLayers.includes(layer);

  useRealtimeEvent('presence:update', ({ gone }) => {
    if (gone.includes(id)) onClose();
  });

  useEffect(() => {
    if (!isLayerActive) onClose();
  }, [isLayerActive, onClose]);

  if (layer === 'promotions') return <PromotionSheet promotion={data} onClose={onClose} />;
  return <PersonSheet person={data} onClose={onClose} />;
}
