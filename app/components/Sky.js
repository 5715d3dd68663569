import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { fixed } from '../constants/theme';
import { useTheme } from './contexts/ThemeContext';

// Stepping by two irrational fractions scatters the stars evenly, with no pattern to see.
const scatter = (index, step) => `${((index * step) % 1) * 100}%`;

/** Fills its parent with the sky: clear by day, starry by night. */
export function Sky({ stars = 70 }) {
  const { sky, isNight } = useTheme();

  return (
    <LinearGradient aria-hidden colors={sky} style={StyleSheet.absoluteFill}>
      {isNight && (
        <Svg width="100%" height="100%">
          {Array.from({ length: stars }, (_, index) => (
            <Circle
              key={index}
              cx={scatter(index * index + 1, 0.7549)}
              cy={scatter(index + 1, 0.5698)}
              r={index % 5 === 0 ? 1.4 : 0.8}
              fill={fixed.white}
              opacity={0.3 + (index % 4) * 0.17}
            />
          ))}
        </Svg>
      )}
    </LinearGradient>
  );
}
