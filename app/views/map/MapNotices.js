import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useLocation } from '../../components/contexts/LocationContext';
import { themedStyles } from '../../components/contexts/ThemeContext';
import { Icon } from '../../components/Icon';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Text } from '../../components/Text';
import { corner, space, TOUCH } from '../../constants/theme';
import { useOnline } from '../../hooks/useConnection';
import { useMe } from '../../hooks/useMe';
import { useStored } from '../../hooks/useStored';
import { getEmptyNotice, getErrorNotice, getPeopleNotice, getTruncationNotice } from './notices';
import { useVisibilityActions } from './useVisibilityActions';

/** @param {import('./notices').MapNotice} props */
function NoticeCard({ icon, text, action }) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.card}>
      <Icon name={icon} size={18} tone="accentText" />
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4} style={styles.text}>
        {text}
      </Text>
      {action && <Button small {...action} />}
    </View>
  );
}

function ApproximateLocationNotice() {
  const [isDismissed = true, setIsDismissed] = useStored('approximateNoticeDismissed', false);
  if (isDismissed) return null;
  return (
    <NoticeCard
      icon="locate"
      text="Your phone gives only an approximate location, so the map may be a few km out."
      action={{ label: 'OK', onPress: () => setIsDismissed(true) }}
    />
  );
}

/** The status lines under the layer chips. In list mode the list renders its own empty and error states. */
export function MapNotices({ results, filters, isListMode }) {
  const styles = useStyles();
  const location = useLocation();
  const isOnline = useOnline();
  const { onMap } = useMe();
  const { goVisible } = useVisibilityActions();

  function getResultsNotice() {
    const isEmpty = results.items.length === 0;
    if (isEmpty && isListMode) return null;
    if (results.isError) return getErrorNotice(results);
    if (isEmpty && !results.isLoading) return getEmptyNotice(results, filters);
    return results.truncatedLayers.length > 0 ? getTruncationNotice(results) : null;
  }

  if (!isOnline) return <OfflineBanner style={styles.spacing} />;

  const peopleNotice = filters.layers.includes('people') && getPeopleNotice(location, { isVisible: onMap, goVisible });
  const resultsNotice = getResultsNotice();
  return (
    <>
      {peopleNotice && <NoticeCard {...peopleNotice} />}
      {resultsNotice && <NoticeCard {...resultsNotice} />}
      {location.isApproximate && <ApproximateLocationNotice />}
    </>
  );
}

const spacing = { marginHorizontal: space.lg, marginBottom: space.sm };

const useStyles = themedStyles(({ raised }) => ({
  spacing,
  card: {
    ...raised,
    ...spacing,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    paddingLeft: 14,
    borderRadius: corner.xl,
  },
  text: { flex: 1, paddingVertical: space.xs },
}));
