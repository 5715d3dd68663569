import { View } from 'react-native';
import { themedStyles } from '../../components/contexts/ThemeContext';
import { Text } from '../../components/Text';
import { corner, space } from '../../constants/theme';

/** A speech bubble, right-aligned when `mine`. `children` render below it on the same side. */
export function Bubble({ body, mine, peerName, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.container, mine && styles.ownContainer]}>
      <View style={[styles.bubble, mine ? styles.ownBubble : styles.peerBubble]}>
        <Text selectable accessibilityHint={`From ${mine ? 'you' : peerName}`} tone={mine ? 'onAccent' : 'text'}>
          {body}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  container: { alignItems: 'flex-start', gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
  ownContainer: { alignItems: 'flex-end' },
  bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: corner.lg },
  ownBubble: { borderBottomRightRadius: 6, backgroundColor: colors.accent },
  peerBubble: { borderBottomLeftRadius: 6, backgroundColor: colors.card },
}));
