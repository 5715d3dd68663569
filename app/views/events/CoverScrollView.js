import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../components/contexts/ServicesContext';
import { themedStyles } from '../../components/contexts/ThemeContext';
import { EventCover } from '../../components/EventCover';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Body } from '../../components/Screen';
import { corner, space } from '../../constants/theme';

const COVER_HEIGHT = 220;
const HEADER_SCROLL_OFFSET = 130;

function ShareButton({ event, kind }) {
  const { share } = useServices();
  if (event.status !== 'published') return null;
  const shareEvent = () => share.shareLink({ title: event.title, url: event.shareUrl });
  return <IconButton kind={kind} icon="share-outline" label="Share" onPress={shareEvent} />;
}

function CoverButtons({ event }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.coverButtons, { paddingTop: top + space.md }]}>
      {isFocused && <StatusBar style="light" />}
      <IconButton
        kind="floating"
        icon="chevron-back"
        label="Back"
        onPress={() => navigation.isFocused() && navigation.goBack()}
      />
      <ShareButton event={event} kind="floating" />
    </View>
  );
}

/** Scrolls `children` below the event's cover. The standard header replaces the cover's buttons as it leaves the view. */
export function CoverScrollView({ event, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [isPastCover, setIsPastCover] = useState(false);
  const handleScroll = ({ nativeEvent }) => setIsPastCover(nativeEvent.contentOffset.y > HEADER_SCROLL_OFFSET);

  return (
    <>
      <View style={styles.overlay}>
        {isPastCover ? (
          <Header title={event.title} actions={<ShareButton event={event} />} />
        ) : (
          <CoverButtons event={event} />
        )}
      </View>
      <Body onScroll={handleScroll} scrollEventThrottle={16} style={styles.body}>
        <EventCover event={event} style={{ height: top + COVER_HEIGHT }} />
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
