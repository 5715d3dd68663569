import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { reasonFor } from '../services/apiError';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

/**
 * Draws a query's data, or else its loading, offline or failed state.
 * @param {{ query: import('@tanstack/react-query').UseQueryResult, children: (data: any) => React.ReactNode }} props
 */
export function Loaded({ query, children }) {
  // What was loaded earlier outlives a failed refresh, unless the server now says that it is gone.
  const isGone = [403, 404].includes(query.error?.status);
  if (query.data !== undefined && !isGone) return children(query.data);

  if (isGone) return <EmptyState icon="eye-off" title="Not available" message={reasonFor(query.error)} />;
  if (query.isPaused) {
    return (
      <EmptyState icon="cloud-offline" title="No connection" message="This will load as soon as you are back online." />
    );
  }
  if (query.isError) {
    const retry = { label: 'Try again', onPress: query.refetch };
    return <EmptyState icon="alert-circle" title="That did not load" message={reasonFor(query.error)} action={retry} />;
  }
  return <Spinner size="large" style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xxl },
});
