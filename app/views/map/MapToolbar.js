import { RADII_KM } from '@pinfolk/common/geo';
import { HERE_FOR } from '@pinfolk/common/mapFace';
import { StyleSheet, View } from 'react-native';
import { useDialog } from '../../components/contexts/DialogContext';
import { IconButton } from '../../components/IconButton';
import { Segmented } from '../../components/Segmented';
import { space } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { formatNumber } from '../../utils/format';

export const TOOLBAR_HEIGHT = 56;

const RADIUS_OPTIONS = RADII_KM.map((radiusKm) => ({ value: radiusKm, label: `${formatNumber(radiusKm)} km` }));

const HERE_FOR_OPTIONS = [
  { value: null, label: 'Everyone' },
  ...Object.entries(HERE_FOR).map(([value, label]) => ({ value, label })),
];

/** The controls above the tab bar: the radius, the "here for" filter and the map or list toggle. */
export function MapToolbar({ filters, canFilterPeople, isListMode, onToggleMode }) {
  const dialog = useDialog();
  const bottom = useBottomInset() + space.sm;

  async function chooseHereFor() {
    const hereFor = await dialog.choose({
      title: 'Show people here for',
      message: 'A filter finds only those who chose to show why they are here.',
      options: HERE_FOR_OPTIONS.map((option) =>
        option.value === filters.hereFor ? { ...option, kind: 'primary', icon: 'checkmark' } : option,
      ),
    });
    if (hereFor !== undefined) filters.setHereFor(hereFor);
  }

  return (
    <View style={[styles.toolbar, { bottom }]}>
      {canFilterPeople && (
        <IconButton
          kind={filters.hereFor ? 'primary' : 'floating'}
          icon="options"
          label="Filter people"
          onPress={chooseHereFor}
        />
      )}
      <View style={styles.row}>
        <Segmented
          floating
          label="Radius"
          options={RADIUS_OPTIONS}
          value={filters.radiusKm}
          onChange={filters.setRadiusKm}
          style={styles.radius}
        />
        <IconButton
          kind="floating"
          icon={isListMode ? 'map' : 'list'}
          label={isListMode ? 'Show as a map' : 'Show as a list'}
          onPress={onToggleMode}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  radius: { flex: 1 },
});
