import { RADII_KM } from '@pinfolk/common/geo';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../components/contexts/ThemeContext';
import { IconButton } from '../../components/IconButton';
import { Segmented } from '../../components/Segmented';
import { space } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { formatNumber } from '../../utils/format';

export const TOOLBAR_HEIGHT = 56;

const RADIUS_OPTIONS = RADII_KM.map((radiusKm) => ({ value: radiusKm, label: `${formatNumber(radiusKm)} km` }));

/** The controls above the tab bar: the radius, and the toggle between map and list. */
export function MapToolbar({ filters, isListMode, onToggleMode }) {
  const { background } = useTheme().colors;
  const paddingBottom = useBottomInset() + space.sm;

  return (
    <View style={[styles.toolbar, { paddingBottom }]}>
      {isListMode && (
        <LinearGradient colors={[`${background}00`, background]} locations={[0, 0.25]} style={styles.fade} />
      )}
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
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xl,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  radius: { flex: 1 },
});
