import { ScrollView, View } from 'react-native';
import { space } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { themedStyles } from './contexts/ThemeContext';
import { Header } from './Header';
import { OfflineBanner } from './OfflineBanner';

/**
 * A screen's frame, which keeps clear of the keyboard. With a `title` it has a Header, whose props it takes, and the
 * offline banner. Fill it with a Body or a list, and then a Footer if it has a main action.
 */
export function Screen({ children, ...header }) {
  const styles = useStyles();
  // KeyboardAvoidingView would miss a keyboard that is still open from the previous screen.
  const paddingBottom = useKeyboardHeight();
  return (
    <View style={[styles.screen, { paddingBottom }]}>
      {header.title !== undefined && (
        <>
          <Header {...header} />
          <OfflineBanner style={styles.banner} />
        </>
      )}
      {children}
    </View>
  );
}

/** Scrolling content, spaced evenly and clear of the bars. */
export function Body({ style, ...scrollView }) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + space.xl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[styles.body, { paddingBottom }, style]}
      {...scrollView}
    />
  );
}

/** The bar at the foot of a screen that holds its main action. */
export function Footer({ style, children }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const paddingBottom = (useKeyboardHeight() > 0 ? 0 : bottomInset) + space.md;
  return <View style={[styles.footer, { paddingBottom }, style]}>{children}</View>;
}

const useStyles = themedStyles(({ colors, raised }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { marginHorizontal: space.lg, marginTop: space.md },
  body: { flexGrow: 1, gap: space.lg, padding: space.lg },
  footer: { ...raised, gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
}));
