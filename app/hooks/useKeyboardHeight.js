import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const getCurrentHeight = () => (Keyboard.isVisible() ? Keyboard.metrics().height : 0);

/** Returns the distance from the bottom of the window to the top of the keyboard, or 0 while it is closed. */
export function useKeyboardHeight() {
  const { bottom } = useSafeAreaInsets();
  // A keyboard that stays open during navigation emits no event for the new screen.
  const [height, setHeight] = useState(getCurrentHeight);

  useEffect(() => {
    function animateToHeight(event, nextHeight) {
      Keyboard.scheduleLayoutAnimation(event);
      setHeight(nextHeight);
    }
    const subscriptions = [
      // Only iOS emits these two.
      Keyboard.addListener('keyboardWillShow', (event) => animateToHeight(event, event.endCoordinates.height)),
      Keyboard.addListener('keyboardWillHide', (event) => animateToHeight(event, 0)),
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android reports the height above its navigation bar, whereas the app draws edge to edge.
  return Platform.OS === 'android' && height > 0 ? height + bottom : height;
}
