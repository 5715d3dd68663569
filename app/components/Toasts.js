import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { HEADER_HEIGHT } from '../constants/layout';
import { corner, fixed, space } from '../constants/theme';
import { themedStyles } from './contexts/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';

function ToastCard({ message, detail, icon, isError, onPress }) {
  const styles = useStyles();
  const contentTone = isError ? fixed.white : 'card';

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  function handlePress() {
    Toast.hide();
    onPress?.();
  }

  return (
    <Pressable
      role="status"
      onPress={handlePress}
      style={[styles.toast, isError && styles.error, !onPress && styles.passive]}
    >
      <Icon name={icon} size={20} tone={contentTone} />
      <View style={styles.content}>
        <Text tone={contentTone} style={styles.message}>
          {message}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" tone={contentTone} numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const config = { pinfolk: ({ isVisible, props }) => (isVisible ? <ToastCard {...props} /> : null) };

/** Where the messages of `utils/toast` appear: below the header, so that its back button stays visible. */
export function Toasts() {
  return <Toast type="pinfolk" config={config} topOffset={useSafeAreaInsets().top + HEADER_HEIGHT} />;
}

const useStyles = themedStyles(({ colors, floating }) => ({
  toast: {
    ...floating,
    width: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.md,
    // Inverted, so that it is not mistaken for one of the cards under it.
    backgroundColor: colors.text,
  },
  error: { backgroundColor: fixed.red },
  passive: { pointerEvents: 'none' },
  content: { flex: 1 },
  message: { fontWeight: '600' },
}));
