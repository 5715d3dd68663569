import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../components/contexts/ThemeContext';
import { EventCover } from '../../components/EventCover';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Body } from '../../components/Screen';
import { ShareEventButton } from '../../components/ShareEventButton';
import { HEADER_HEIGHT } from '../../constants/layout';
import { corner, space } from '../../constants/theme';
import { closeScreen } from '../../utils/closeScreen';

const COVER_WINDOW_FRACTION = 0.26;

function CoverButtons({ event }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.coverButtons, { paddingTop: top + space.md }]}>
      {isFocused && <StatusBar style="light" />}
      <IconButton kind="floating" icon="chevron-back" label="Back" onPress={() => closeScreen(navigation)} />
      <ShareEventButton event={event} kind="floating" />
    </View>
  );
}

/** Scrolls `children` below the event's cover. The standard header replaces the cover's buttons as it leaves the view. */
export function CoverScrollView({ event, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const coverHeight = Math.round(useWindowDimensions().height * COVER_WINDOW_FRACTION);
  const headerScrollOffset = coverHeight - corner.xl - HEADER_HEIGHT;
  const [isPastCover, setIsPastCover] = useState(false);
  const handleScroll = ({ nativeEvent }) => setIsPastCover(nativeEvent.contentOffset.y > headerScrollOffset);

  return (
    <>
      <View style={styles.overlay}>
        {isPastCover ? (
          <Header title={event.title} actions={<ShareEventButton event={event} />} />
        ) : (
          <CoverButtons event={event} />
        )}
      </View>
      <Body onScroll={handleScroll} scrollEventThrottle={16} style={styles.body}>
        <EventCover event={event} style={{ height: top + coverHeight }} />
        <View style={styles.content}>{children}</View>
      </Body>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  coverButtons: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.lg },
  body: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  content: {
    gap: space.lg,
    marginTop: -corner.xl,
    paddingHorizontal: space.lg,
    paddingTop: space.xl,
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    backgroundColor: colors.background,
  },
}));
