import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { ReduceMotion, useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_TAP_DISTANCE } from '../../../constants/dating';

/** The horizontal offset, in points, beyond which a release counts as a swipe. */
export const SWIPE_THRESHOLD = 110;

// A release is projected this far ahead at its velocity, so that a short, fast flick counts.
const VELOCITY_PROJECTION_SECONDS = 0.1;
const TILT_DEGREES_PER_POINT = 0.05;
const EXIT_DURATION_MS = 260;
const RETURN_SPRING = { duration: 350, dampingRatio: 0.75 };

/**
 * Drives a card's drag, return and exit animations. Calls `onSwipe(liked)` once, after the card has left the screen.
 * @param {object} options
 * @param {import('../../../hooks/useDeck').DeckCard} options.card
 * @param {boolean} options.isEnabled
 * @param {(liked: boolean) => void} options.onSwipe
 */
export function useSwipeGesture({ card, isEnabled, onSwipe }) {
  const exitDistance = useWindowDimensions().width * 1.6;
  const lastExitOffset = card.wasLiked ? exitDistance : -exitDistance;
  const offsetX = useSharedValue(card.restoreCount ? lastExitOffset : 0);
  const offsetY = useSharedValue(0);
  const exitProgress = useSharedValue(0);
  const isExiting = useSharedValue(false);

  // A restored card mounts off screen, on the side where it left.
  useEffect(() => {
    offsetX.set(withSpring(0, RETURN_SPRING));
  }, [offsetX]);

  function startExit(liked) {
    'worklet';
    if (isExiting.get()) return;
    isExiting.set(true);
    offsetX.set(withTiming(liked ? exitDistance : -exitDistance, { duration: EXIT_DURATION_MS }));
    // Reduced motion skips the movement but not this delay, which stops a double tap from swiping two cards.
    const delay = { duration: EXIT_DURATION_MS, reduceMotion: ReduceMotion.Never };
    exitProgress.set(withTiming(1, delay, () => scheduleOnRN(onSwipe, liked)));
  }

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-MAX_TAP_DISTANCE, MAX_TAP_DISTANCE])
    .onUpdate(({ translationX, translationY }) => {
      if (isExiting.get()) return;
      offsetX.set(translationX);
      offsetY.set(translationY);
    })
    .onEnd(({ translationX, velocityX }, isReleased) => {
      if (isExiting.get()) return;
      const projectedX = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      // Measured in the direction of the drag, so that flicking a card back never swipes it the opposite way.
      if (isReleased && projectedX * Math.sign(translationX) > SWIPE_THRESHOLD) {
        startExit(translationX > 0);
      } else {
        offsetX.set(withSpring(0, RETURN_SPRING));
        offsetY.set(withSpring(0, RETURN_SPRING));
      }
    });

  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { rotate: `${offsetX.get() * TILT_DEGREES_PER_POINT}deg` },
    ],
  }));

  return { gesture, cardStyle, offsetX, startExit };
}
