import { Pressable, StyleSheet } from 'react-native';
import { useAction } from '../hooks/useAction';
import { useOnline } from '../hooks/useConnection';

export const NEEDS_CONNECTION = 'Needs a connection';

/**
 * The base of everything that can be tapped. An async `onPress` runs once per double tap, and its failure is a toast.
 * @param {object} props
 * @param {() => unknown} props.onPress
 * @param {string} [props.label] What a screen reader says, where the text inside is not enough.
 * @param {boolean} [props.sends] It needs the server, so it is disabled while offline.
 * @param {boolean} [props.busy] Its action is running, having been started some other way, such as by the keyboard.
 * @param {React.ReactNode | ((state: { busy: boolean, offline: boolean }) => React.ReactNode)} props.children
 */
export function Touchable({
  onPress,
  label,
  sends,
  busy: busyElsewhere,
  disabled,
  role = 'button',
  style,
  children,
  ...rest
}) {
  const [run, running] = useAction(onPress);
  const busy = running || Boolean(busyElsewhere);
  const offline = !useOnline() && Boolean(sends);
  const unavailable = disabled || offline;

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={busy}
      accessibilityHint={offline ? NEEDS_CONNECTION : undefined}
      disabled={unavailable}
      onPress={() => run()}
      style={({ pressed }) => [style, pressed && styles.pressed, unavailable && styles.unavailable]}
      {...rest}
    >
      {typeof children === 'function' ? children({ busy, offline }) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  unavailable: { opacity: 0.5 },
});
