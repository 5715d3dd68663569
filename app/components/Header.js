import { useNavigation, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, space, TOUCH } from '../constants/theme';
import { closeScreen } from '../utils/closeScreen';
import { themedStyles } from './contexts/ThemeContext';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Whether this screen was pushed over another, and so has somewhere to go back to. */
function useIsPushed() {
  const { type, routes } = useNavigation().getState();
  const { key } = useRoute();
  return type === 'stack' && routes[0].key !== key;
}

/**
 * The top of a screen: a large title on a tab, and a back button on a pushed screen.
 * @param {object} props
 * @param {React.ReactNode} [props.leading] Before the title, such as an Avatar.
 * @param {React.ReactNode} [props.actions] IconButtons.
 * @param {React.ReactNode} [props.below] Under the title, such as a Segmented or a SearchBox.
 */
export function Header({ title, subtitle, leading, actions, below }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isPushed = useIsPushed();
  const pushedVariant = subtitle ? 'strong' : 'heading';

  return (
    <View style={[styles.header, { paddingTop: top + space.md }]}>
      <View style={styles.bar}>
        {isPushed && <IconButton icon="chevron-back" label="Back" onPress={() => closeScreen(navigation)} />}
        {leading}
        <View style={styles.words}>
          <Text role="heading" variant={isPushed ? pushedVariant : 'title'} numberOfLines={1}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" tone="faint" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {below}
    </View>
  );
}

const useStyles = themedStyles(({ raised }) => ({
  header: {
    ...raised,
    zIndex: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderBottomLeftRadius: corner.xl,
    borderBottomRightRadius: corner.xl,
  },
  bar: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
}));
