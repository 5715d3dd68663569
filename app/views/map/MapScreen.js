import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocation } from '../../components/contexts/LocationContext';
import { Screen } from '../../components/Screen';
import { space } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useOnline } from '../../hooks/useConnection';
import { ClusterSheet } from './ClusterSheet';
import { LAYER_CHIPS_HEIGHT, LayerChips } from './LayerChips';
import { LocationPrompt } from './LocationPrompt';
import { MapNotices } from './MapNotices';
import { MapSearchBar, SEARCH_BAR_HEIGHT } from './MapSearchBar';
import { MapToolbar, TOOLBAR_HEIGHT } from './MapToolbar';
import { NearbyList } from './NearbyList';
import { NearbyMap } from './NearbyMap';
import { getEmptyNotice } from './notices';
import { SelectionSheet } from './SelectionSheet';
import { useMapFilters } from './useMapFilters';
import { useMapItems } from './useMapItems';
import { useMapOrigin } from './useMapOrigin';

export function MapScreen({ navigation }) {
  const { status } = useLocation();
  const isOnline = useOnline();
  const origin = useMapOrigin();
  const filters = useMapFilters();
  const results = useMapItems({ origin, ...filters });
  const [isListMode, setIsListMode] = useState(false);
  const [selectedItem, setSelectedItem] = useState(null);
  const [clusterIds, setClusterIds] = useState(null);

  const paddingTop = useSafeAreaInsets().top + space.md;
  const mapPadding = {
    top: paddingTop + SEARCH_BAR_HEIGHT + LAYER_CHIPS_HEIGHT,
    bottom: useBottomInset() + TOOLBAR_HEIGHT,
  };

  function openItem(item) {
    setClusterIds(null);
    if (item.layer === 'events') navigation.navigate('Event', { eventId: item.id, summary: item.data });
    else setSelectedItem(item);
  }

  return (
    <Screen>
      <View style={[styles.topControls, { paddingTop }]}>
        <MapSearchBar isLoading={status === 'finding' || (isOnline && results.isLoading)} />
        {origin && <LayerChips filters={filters} />}
        {origin && <MapNotices results={results} filters={filters} isListMode={isListMode} />}
      </View>
      {!origin && <LocationPrompt />}
      {origin && isListMode && (
        <NearbyList
          results={results}
          emptyNotice={getEmptyNotice(results, filters)}
          paddingBottom={mapPadding.bottom}
          onOpenItem={openItem}
        />
      )}
      {origin && !isListMode && (
        <NearbyMap
          items={results.items}
          origin={origin}
          radiusKm={filters.radiusKm}
          padding={mapPadding}
          onOpenItem={openItem}
          onOpenCluster={(items) => setClusterIds(items.map((item) => item.id))}
        />
      )}
      {origin && (
        <MapToolbar filters={filters} isListMode={isListMode} onToggleMode={() => setIsListMode(!isListMode)} />
      )}
      {clusterIds && (
        <ClusterSheet
          items={results.items.filter((item) => clusterIds.includes(item.id))}
          onOpenItem={openItem}
          onClose={() => setClusterIds(null)}
        />
      )}
      {selectedItem && (
        <SelectionSheet selectedItem={selectedItem} results={results} onClose={() => setSelectedItem(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topControls: { zIndex: 1, pointerEvents: 'box-none' },
});
