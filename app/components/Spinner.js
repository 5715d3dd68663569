import { ActivityIndicator } from 'react-native';
import { useTheme } from './contexts/ThemeContext';

export function Spinner({ tone = 'accentText', ...rest }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" color={colors[tone] ?? tone} {...rest} />;
}
