import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { themedStyles } from '../../../components/contexts/ThemeContext';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { corner, space } from '../../../constants/theme';
import { HeartBadge } from '../HeartBadge';

const BUTTON_SIZE = 62;

export function DeckControls({ onPass, onRequest, onLike }) {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <Touchable sends label="Pass" onPress={onPass} style={styles.pass}>
        <Icon name="close" size={BUTTON_SIZE / 2} />
      </Touchable>
      <Chip sends icon="chatbubble-ellipses" label="Chat request" onPress={onRequest} style={styles.request} />
      <Touchable sends label="Like" onPress={onLike}>
        <HeartBadge size={BUTTON_SIZE} />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ raised }) => ({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.md },
  pass: {
    ...raised,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  request: { flexShrink: 1 },
}));
