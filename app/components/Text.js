import { Text as PlainText } from 'react-native';
import { MAX_FONT_SCALE, typeScale } from '../constants/theme';
import { useTheme } from './contexts/ThemeContext';

/**
 * @param {object} props
 * @param {keyof typeScale} [props.variant]
 * @param {string} [props.tone] One of the theme's colours, by name, or a colour from `fixed`.
 * @param {boolean} [props.centred]
 */
export function Text({ variant = 'body', tone = 'text', centred, style, ...rest }) {
  const { colors } = useTheme();
  return (
    <PlainText
      maxFontSizeMultiplier={variant === 'title' ? 1.4 : MAX_FONT_SCALE}
      style={[typeScale[variant], { color: colors[tone] ?? tone }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
