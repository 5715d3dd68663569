import Svg, { Circle, Path } from 'react-native-svg';
import LOGO from '../assets/logo.json';
import { useTheme } from './contexts/ThemeContext';

export function Logo({ size }) {
  const { colors, isNight } = useTheme();
  const [pin, figure] = isNight ? [colors.accent, colors.onAccent] : [colors.card, colors.accentText];

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={LOGO.pin} fill={pin} />
      <Circle {...LOGO.head} fill={figure} />
      <Path d={LOGO.shoulders} fill={figure} />
    </Svg>
  );
}
