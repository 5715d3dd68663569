import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from './contexts/ThemeContext';

/** An Ionicon, with a `tone` as in Text. It is decoration: the words beside it, or its button's label, are read out. */
export function Icon({ name, size = 20, tone = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone] ?? tone} style={style} />;
}
