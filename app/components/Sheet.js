import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, fixed, space } from '../constants/theme';
import { useBackButton } from '../hooks/useBackButton';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { themedStyles } from './contexts/ThemeContext';

function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/**
 * A bottom sheet as tall as its content. It is open for as long as it is mounted, and steps aside while another screen
 * is in front. `onClose` is the cue to unmount it.
 * @param {{ label: string, onClose: () => void, children: React.ReactNode }} props
 */
export function Sheet({ label, onClose, children }) {
  const styles = useStyles();
  const inFront = useIsFocused();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // Growing by the keyboard's height lifts any field inside clear of it.
  const paddingBottom = Math.max(bottom, useKeyboardHeight()) + space.lg;

  useBackButton(inFront, onClose);
  // The focused field is hidden when the sheet opens over it, and when another screen covers the sheet.
  useEffect(() => Keyboard.dismiss(), [inFront]);

  return (
    <Portal>
      <View
        aria-hidden={!inFront}
        accessibilityViewIsModal={inFront}
        style={[StyleSheet.absoluteFill, !inFront && styles.aside]}
      >
        <Pressable role="button" aria-label="Close" onPress={() => onClose()} style={styles.backdrop} />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          maxDynamicContentSize={height - top - space.xxl}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View role="dialog" aria-label={label} style={[styles.content, { paddingBottom }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const useStyles = themedStyles(({ colors, floating }) => ({
  aside: { transform: [{ translateX: '-200%' }] },
  backdrop: { flex: 1, backgroundColor: fixed.scrim, opacity: 0.35 },
  background: { ...floating, borderTopLeftRadius: corner.xl, borderTopRightRadius: corner.xl },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    margin: 10,
    borderRadius: corner.pill,
    backgroundColor: colors.track,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
}));
