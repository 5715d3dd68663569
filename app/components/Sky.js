import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { fixed } from '../constants/theme';
import { useTheme } from './contexts/ThemeContext';

/** Returns a pseudorandom percentage that depends only on `seed`, so the stars do not move between renders. */
const getSeededPercentage = (seed) => `${(Math.abs(Math.sin(seed) * 43758.5453) % 1) * 100}%`;

/** Fills its parent with the sky: clear by day, starry by night. */
export function Sky({ stars = 110 }) {
  const { sky, isNight } = useTheme();

  return (
    <LinearGradient aria-hidden colors={sky} style={StyleSheet.absoluteFill}>
      {isNight && (
        <Svg width="100%" height="100%">
          {Array.from({ length: stars }, (_, index) => (
            <Circle
              key={index}
              cx={getSeededPercentage(2 * index + 1)}
              cy={getSeededPercentage(2 * index + 2)}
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
