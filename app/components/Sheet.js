import { BottomSheetModal, BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, fixed, space } from '../constants/theme';
import { useBackButton } from '../hooks/useBackButton';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { themedStyles } from './contexts/ThemeContext';

function Backdrop() {
  const { close } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label="Close"
      onPress={() => close()}
      style={[StyleSheet.absoluteFill, useStyles().backdrop]}
    />
  );
}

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
export function Sheet(props) {
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ label, onClose, children }) {
  const styles = useStyles();
  const sheet = useRef(null);
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // Growing by the keyboard's height lifts any field inside clear of it.
  const paddingBottom = bottom + useKeyboardHeight() + space.lg;

  useEffect(() => sheet.current.present(), []);
  useBackButton(true, () => sheet.current.dismiss());

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      maxDynamicContentSize={height - top - space.xxl}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // Unmounting dismisses it too, and by then the ref is empty.
      onDismiss={() => sheet.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View role="dialog" aria-label={label} style={[styles.content, { paddingBottom }]}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = themedStyles(({ colors, floating }) => ({
  backdrop: { backgroundColor: fixed.scrim, opacity: 0.35 },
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
