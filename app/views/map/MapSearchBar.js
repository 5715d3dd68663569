import { useState } from 'react';
import { View } from 'react-native';
import { useLocation } from '../../components/contexts/LocationContext';
import { themedStyles } from '../../components/contexts/ThemeContext';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { corner, space, TOUCH } from '../../constants/theme';
import { useSearchPlace } from '../../hooks/useSearchPlace';
import { VisibilityChip } from './VisibilityChip';
import { VisibilitySheet } from './VisibilitySheet';

export const SEARCH_BAR_HEIGHT = 50;

/** The bar at the top of the map: the place search and the member's visibility. */
export function MapSearchBar({ isLoading }) {
  const styles = useStyles();
  const { place, showPlace } = useLocation();
  const searchPlace = useSearchPlace();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.bar}>
      <Touchable accessibilityHint="Moves the map to another place" onPress={searchPlace} style={styles.search}>
        {isLoading ? <Spinner /> : <Icon name="search" tone="faint" />}
        <Text tone={place ? 'text' : 'faint'} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.placeName}>
          {place?.name ?? 'Search a place'}
        </Text>
      </Touchable>
      {place && <IconButton kind="plain" icon="close-circle" label="Clear the place" onPress={() => showPlace()} />}
      <VisibilityChip onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <VisibilitySheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const useStyles = themedStyles(({ floating }) => ({
  bar: {
    ...floating,
    height: SEARCH_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.lg,
    paddingRight: 7,
    borderRadius: corner.pill,
  },
  search: { flex: 1, minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: 14 },
  placeName: { flex: 1 },
}));
