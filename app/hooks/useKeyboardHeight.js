import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Only iOS gives notice before the keyboard moves.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardHeight() {
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${WHEN}Show`, ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return height;
}
