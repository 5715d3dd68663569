import { View } from 'react-native';
import { corner, space, TOUCH } from '../constants/theme';
import { themedStyles } from './contexts/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

/** A search field for a header or a card. Its `label` is its placeholder too. */
export function SearchBox({ label, value, onChangeText, style, ...input }) {
  const styles = useStyles();

  return (
    <View style={[styles.box, style]}>
      <Icon name="search" size={18} tone="faint" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={100}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...input}
      />
      {value !== '' && <IconButton kind="plain" icon="close-circle" label="Clear" onPress={() => onChangeText('')} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH },
}));
