import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { space } from '../../constants/theme';
import { useOnline } from '../../hooks/useConnection';
import { MapItemRow } from './MapItemRow';

const getItemType = (item) => item.layer;

/**
 * The map's items as a list, nearest first.
 * @param {object} props
 * @param {ReturnType<typeof import('./useMapItems').useMapItems>} props.results
 * @param {import('./notices').MapNotice} props.emptyNotice
 * @param {number} props.paddingBottom The height of the controls that overlay the list.
 */
export function NearbyList({ results, emptyNotice, paddingBottom, onOpenItem }) {
  const isOnline = useOnline();
  const { items, isLoading, isError, refetch } = results;
  const hasResult = items.length > 0 || !(isLoading || isError);

  return (
    <QueryList
      query={{ data: hasResult ? items : undefined, isPaused: !isOnline, isError, refetch }}
      empty={<EmptyState icon={emptyNotice.icon} title={emptyNotice.text} action={emptyNotice.action} />}
      role="group"
      aria-label="Nearest first"
      getItemType={getItemType}
      renderItem={({ item }) => <MapItemRow item={item} onPress={() => onOpenItem(item)} />}
      contentContainerStyle={[styles.content, { paddingBottom: paddingBottom + space.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
