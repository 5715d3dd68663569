import { TextInput as PlainTextInput } from 'react-native';
import { MAX_FONT_SCALE } from '../constants/theme';
import { themedStyles, useTheme } from './contexts/ThemeContext';

/** React Native's TextInput in the theme's colours, with the same limit on font scaling as Text. */
export function TextInput({ style, ...inputProps }) {
  const styles = useStyles();
  const { colors, isNight } = useTheme();
  return (
    <PlainTextInput
      placeholderTextColor={colors.faint}
      keyboardAppearance={isNight ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  input: { color: colors.text, fontSize: 16 },
}));
