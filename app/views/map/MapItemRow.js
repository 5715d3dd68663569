import { EventRow } from '../../components/EventRow';
import { PersonRow } from '../../components/PersonRow';
import { PromotionRow } from '../../components/PromotionRow';

/** @param {{ item: import('./layers').MapItem, onPress: () => void }} props */
export function MapItemRow({ item: { layer, data }, onPress }) {
  if (layer === 'events') return <EventRow event={data} onPress={onPress} />;
  if (layer === 'promotions') return <PromotionRow promotion={data} onPress={onPress} />;
  return <PersonRow person={data} onPress={onPress} />;
}
