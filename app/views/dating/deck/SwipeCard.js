import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { corner, fixed, space } from '../../../constants/theme';
import { useOnline } from '../../../hooks/useConnection';
import { DatingCard } from '../DatingCard';
import { SWIPE_THRESHOLD, useSwipeGesture } from './useSwipeGesture';

/** Fades in as `offsetX` approaches the swipe threshold on the left (`direction` -1) or the right (1). */
function SwipeLabel({ label, icon, direction, offsetX, style }) {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: clamp((direction * offsetX.get()) / SWIPE_THRESHOLD, 0, 1) }));
  return (
    <Animated.View aria-hidden style={[styles.label, style, fadeStyle]}>
      <Icon name={icon} size={24} tone={fixed.white} />
      <Text variant="heading" tone={fixed.white}>
        {label}
      </Text>
    </Animated.View>
  );
}

/** A card that can be dragged while `isTop`. `ref.current.startSwipe(liked)` swipes it without a drag. */
export function SwipeCard({ ref, card, isTop, onSwipe, onOpenDetails }) {
  const isOnline = useOnline();
  const { gesture, cardStyle, offsetX, startExit } = useSwipeGesture({ card, isEnabled: isTop && isOnline, onSwipe });

  useImperativeHandle(ref, () => ({ startSwipe: (liked) => scheduleOnUI(startExit, liked) }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View aria-hidden={!isTop} style={[StyleSheet.absoluteFill, !isTop && styles.inactive, cardStyle]}>
        <DatingCard card={card} onOpenDetails={isTop ? onOpenDetails : undefined} />
        <SwipeLabel label="Like" icon="heart" direction={1} offsetX={offsetX} style={styles.like} />
        <SwipeLabel label="Pass" icon="close" direction={-1} offsetX={offsetX} style={styles.pass} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'none' },
  label: {
    position: 'absolute',
    top: space.xxl + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.pill,
    pointerEvents: 'none',
  },
  like: { left: space.xl, backgroundColor: fixed.green, transform: [{ rotate: '-12deg' }] },
  pass: { right: space.xl, backgroundColor: fixed.red, transform: [{ rotate: '12deg' }] },
});
