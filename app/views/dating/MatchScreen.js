import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { themedStyles } from '../../components/contexts/ThemeContext';
import { Body, Screen } from '../../components/Screen';
import { Sky } from '../../components/Sky';
import { Text } from '../../components/Text';
import { corner, fixed, space } from '../../constants/theme';
import { useDatingProfile } from '../../hooks/useDatingProfile';
import { closeScreen } from '../../utils/closeScreen';
import { DatingPhoto } from './DatingPhoto';
import { HeartBadge } from './HeartBadge';

const ENTRANCE_SPRING = { duration: 800, dampingRatio: 0.55 };
const ENTRANCE_DISTANCE = 220;
const TILT_DEGREES = 8;
const HEART_SIZE = 72;

/** Slides in from the left (`direction` -1) or the right (1) as `progress` goes from 0 to 1. */
function Portrait({ url, direction, progress }) {
  const styles = useStyles();
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: direction * ENTRANCE_DISTANCE * (1 - progress.get()) },
      { rotate: `${direction * TILT_DEGREES * progress.get()}deg` },
    ],
  }));

  return (
    <Animated.View style={[styles.portrait, entranceStyle]}>
      <DatingPhoto url={url} />
    </Animated.View>
  );
}

/** Route params: `{ conversationId, peer }`, where `peer` is a dating face. */
export function MatchScreen({ navigation, route }) {
  const { conversationId, peer } = route.params;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { data: profile } = useDatingProfile();
  const progress = useSharedValue(0);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));

  useEffect(() => {
    progress.set(withSpring(1, ENTRANCE_SPRING));
  }, [progress]);

  return (
    <Screen>
      <Sky />
      <Body style={{ paddingTop: top + space.xl }}>
        <View style={styles.content}>
          <View style={styles.portraits}>
            <Portrait url={profile?.photos[0]} direction={-1} progress={progress} />
            <Portrait url={peer.photos[0]} direction={1} progress={progress} />
          </View>
          <Animated.View style={[styles.heart, heartStyle]}>
            <HeartBadge size={HEART_SIZE} />
          </Animated.View>
          <Text role="heading" variant="title" centred>
            It's a match
          </Text>
          <Text centred>You and {peer.name} like each other. Your chat shows only your dating profiles.</Text>
        </View>
        <View style={styles.actions}>
          <Button icon="chatbubble" label="Say hello" onPress={() => navigation.replace('Chat', { conversationId })} />
          <Button kind="plain" label="Not now" onPress={() => closeScreen(navigation)} />
        </View>
      </Body>
    </Screen>
  );
}

const useStyles = themedStyles(({ floating }) => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, paddingHorizontal: space.lg },
  portraits: { width: '100%', maxWidth: 340, flexDirection: 'row' },
  portrait: {
    ...floating,
    flex: 1,
    aspectRatio: 3 / 4,
    borderWidth: 4,
    borderColor: fixed.white,
    borderRadius: corner.lg,
    overflow: 'hidden',
  },
  heart: { marginTop: -HEART_SIZE / 2 - space.sm, marginBottom: space.lg },
  actions: { gap: space.xs },
}));
