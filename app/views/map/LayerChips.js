import { HERE_FOR } from '@pinfolk/common/mapFace';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { space, TOUCH } from '../../constants/theme';
import { HereForFilter } from './HereForFilter';
import { LAYERS } from './layers';

export const LAYER_CHIPS_HEIGHT = TOUCH + 2 * space.sm;

/** @param {{ filters: ReturnType<typeof import('./useMapFilters').useMapFilters> }} props */
export function LayerChips({ filters: { layers, toggleLayer, hereFor, setHereFor } }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      <HereForFilter value={hereFor} onChange={setHereFor} />
      {Object.entries(LAYERS).map(([layer, { label, icon }]) => (
        <Chip
          key={layer}
          icon={icon}
          label={layer === 'people' && hereFor ? `${label} · ${HERE_FOR[hereFor]}` : label}
          selected={layers.includes(layer)}
          onPress={() => toggleLayer(layer)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chip: { paddingHorizontal: 10 },
  chips: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
