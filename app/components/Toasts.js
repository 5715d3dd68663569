import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { HEADER_HEIGHT } from '../constants/layout';
import { corner, space } from '../constants/theme';
import { themedStyles } from './contexts/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';

function ToastCard({ message, detail, icon, tone, onPress }) {
  const styles = useStyles();

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  function handlePress() {
    Toast.hide();
    onPress?.();
  }

  return (
    <Pressable role="status" onPress={handlePress} style={[styles.toast, !onPress && styles.passive]}>
      <Icon name={icon} size={22} tone={tone} />
      <View style={styles.content}>
        <Text style={styles.message}>{message}</Text>
        {Boolean(detail) && (
          <Text variant="caption" tone="faint" numberOfLines={2}>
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

const useStyles = themedStyles(({ floating }) => ({
  toast: {
    ...floating,
    width: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.lg,
  },
  passive: { pointerEvents: 'none' },
  content: { flex: 1 },
  message: { fontWeight: '600' },
}));
