import { View } from 'react-native';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { describeItems } from './layers';
import { MapItemRow } from './MapItemRow';

/** Lists the items that share one spot on the map. */
export function ClusterSheet({ items, onOpenItem, onClose }) {
  return (
    <Sheet label="In this spot" onClose={onClose}>
      <View>
        <Text role="heading" variant="heading">
          In this spot
        </Text>
        <Text variant="caption" tone="faint">
          {items.length > 0 ? describeItems(items) : 'Everyone has moved on'}
        </Text>
      </View>
      {items.map((item) => (
        <MapItemRow key={item.id} item={item} onPress={() => onOpenItem(item)} />
      ))}
    </Sheet>
  );
}
