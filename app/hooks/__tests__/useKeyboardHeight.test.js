import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../useKeyboardHeight';

const KEYBOARD_HEIGHT = 300;

const showKeyboard = () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: KEYBOARD_HEIGHT } });
const hideKeyboard = () => DeviceEventEmitter.emit('keyboardDidHide', {});

beforeEach(() => {
  useSafeAreaInsets.mockReturnValue({ bottom: 0 });
  hideKeyboard();
});

test('reports a keyboard that opened before the component mounted', () => {
  showKeyboard();

  expect(renderHook(useKeyboardHeight).result.current).toBe(KEYBOARD_HEIGHT);
});

test('returns 0 after the keyboard closes', () => {
  showKeyboard();
  const { result } = renderHook(useKeyboardHeight);
  act(hideKeyboard);

  expect(result.current).toBe(0);
});

test('adds the bottom inset on Android only', () => {
  useSafeAreaInsets.mockReturnValue({ bottom: 48 });
  const { result } = renderHook(useKeyboardHeight);
  act(showKeyboard);

  expect(result.current).toBe(Platform.OS === 'android' ? KEYBOARD_HEIGHT + 48 : KEYBOARD_HEIGHT);
});
