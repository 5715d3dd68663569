import { useEffect, useEffectEvent } from 'react';
import { useLocation } from '../../components/contexts/LocationContext';
import { useOnline } from '../../hooks/useConnection';
import { useStored } from '../../hooks/useStored';

/**
 * Returns the cell from which the map measures distances, if there is one. Without a network a fix can take minutes,
 * so an offline start uses the last cell, which is the one that the cached pins surround.
 */
export function useMapOrigin() {
  const { status, cell } = useLocation();
  const isOnline = useOnline();
  const [lastCell, storeLastCell] = useStored('lastMapCell', null);
  const handleCellChange = useEffectEvent(storeLastCell);
  const { lat, lng } = cell ?? {};

  useEffect(() => {
    if (lat !== undefined) handleCellChange({ lat, lng });
  }, [lat, lng]);

  return cell ?? (!isOnline && status === 'finding' ? lastCell : null);
}
