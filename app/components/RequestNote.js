import { View } from 'react-native';
import { corner, space } from '../constants/theme';
import { themedStyles } from './contexts/ThemeContext';
import { Text } from './Text';

/** Renders the note of a chat request, or nothing when `note` is undefined. */
export function RequestNote({ note }) {
  const styles = useStyles();
  if (!note) return null;
  return (
    <View style={styles.note}>
      <Text selectable>{note}</Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  note: { padding: space.md, borderRadius: corner.md, backgroundColor: colors.well },
}));
