import { HERE_FOR } from '@pinfolk/common/mapFace';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { space, TOUCH } from '../../constants/theme';
import { LAYERS } from './layers';

export const LAYER_CHIPS_HEIGHT = TOUCH + 2 * space.sm;

/** @param {{ filters: ReturnType<typeof import('./useMapFilters').useMapFilters> }} props */
export function LayerChips({ filters: { layers, toggleLayer, hereFor } }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {Object.entries(LAYERS).map(([layer, { label, icon }]) => (
        <Chip
          key={layer}
          icon={icon}
          label={layer === 'people' && hereFor ? `${label} · ${HERE_FOR[hereFor]}` : label}
          selected={layers.includes(layer)}
          onPress={() => toggleLayer(layer)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
