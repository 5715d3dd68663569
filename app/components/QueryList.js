import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { useAction } from '../hooks/useAction';
import { useBottomInset } from '../hooks/useBottomInset';
import { useOnline } from '../hooks/useConnection';
import { Loaded } from './Loaded';
import { Body } from './Screen';
import { Spinner } from './Spinner';

const idOf = (item) => item.id;
const Gap = () => <View style={styles.gap} />;

/**
 * A query's items as a list of cards, with its states, pull to refresh, and more pages on scrolling. Takes FlashList's
 * props too.
 * @param {object} props
 * @param {object} props.query Its `data` is the items: from `usePagedQuery`, or any query of an array.
 * @param {React.ReactNode} props.empty An EmptyState.
 * @param {React.ReactNode} [props.header]
 */
export function QueryList({ query, empty, header, ...list }) {
  const paddingBottom = useBottomInset() + space.xl;
  const online = useOnline();
  const [refresh, refreshing] = useAction(() => query.refetch());
  const { hasNextPage, isFetching } = query;

  return (
    <Loaded query={query}>
      {(items) =>
        items.length === 0 ? (
          <Body>
            {header}
            {empty}
          </Body>
        ) : (
          <FlashList
            data={items}
            keyExtractor={idOf}
            ItemSeparatorComponent={Gap}
            ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
            ListFooterComponent={hasNextPage && online ? <Spinner style={styles.more} /> : null}
            onEndReached={() => hasNextPage && !isFetching && query.fetchNextPage()}
            onRefresh={online ? refresh : undefined}
            refreshing={refreshing}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ padding: space.lg, paddingBottom }}
            {...list}
          />
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  gap: { height: space.md },
  header: { gap: space.md, marginBottom: space.md },
  more: { padding: space.lg },
});
