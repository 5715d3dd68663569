import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { themedStyles } from '../../../components/contexts/ThemeContext';
import { Icon } from '../../../components/Icon';
import { Tag } from '../../../components/Tag';
import { MAX_TAP_DISTANCE } from '../../../constants/dating';
import { corner, space } from '../../../constants/theme';
import { DatingPhoto } from '../DatingPhoto';

// A drag needs a long press first, so that the grid does not capture scrolling.
const LONG_PRESS_MS = 250;
const DRAG_SCALE = 1.08;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/**
 * One photo of the grid. It animates to `frame` whenever it is not being dragged.
 * @param {object} props
 * @param {{ left: number, top: number, width: number, height: number }} props.frame
 * @param {() => void} props.onPress
 * @param {(drag: { translationX: number, translationY: number }) => void} props.onDrop
 */
export function PhotoTile({ url, index, frame, onPress, onDrop }) {
  const styles = useStyles();
  const { left, top, width, height } = frame;
  const dragOffset = useSharedValue(null);

  const pan = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => dragOffset.set({ x: 0, y: 0 }))
    .onUpdate(({ translationX, translationY }) => dragOffset.set({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }, isReleased) => {
      dragOffset.set(null);
      if (isReleased) scheduleOnRN(onDrop, { translationX, translationY });
    });
  const tap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => scheduleOnRN(onPress));

  const positionStyle = useAnimatedStyle(() => {
    const offset = dragOffset.get();
    return {
      zIndex: offset ? 1 : 0,
      transform: [
        { translateX: offset ? left + offset.x : withTiming(left) },
        { translateY: offset ? top + offset.y : withTiming(top) },
        { scale: withTiming(offset ? DRAG_SCALE : 1) },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <Animated.View
        accessible
        role="button"
        aria-label={`Photo ${index + 1}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onPress}
        style={[styles.tile, { width, height }, positionStyle]}
      >
        <DatingPhoto url={url} />
        <View style={styles.editBadge}>
          <Icon name="ellipsis-horizontal" size={16} tone="accentText" />
        </View>
        {index === 0 && <Tag label="Main" />}
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(({ colors, floating }) => ({
  tile: {
    position: 'absolute',
    justifyContent: 'space-between',
    padding: 6,
    borderRadius: corner.md,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  editBadge: { ...floating, alignSelf: 'flex-end', padding: space.xs, borderRadius: corner.pill },
}));
