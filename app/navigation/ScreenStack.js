import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../components/contexts/ThemeContext';
import { withCrashBoundary } from '../components/CrashBoundary';

/**
 * One entry of an area's `screens.js`.
 * @typedef {object} ScreenEntry
 * @property {string} name
 * @property {React.ComponentType} component
 * @property {string} [path] The link that opens it, such as `e/:eventId`.
 * @property {object} [options] The native stack's screen options.
 */

const Stack = createNativeStackNavigator();

/**
 * A native stack whose screens draw their own headers. Its children can navigate, but belong to no screen.
 * Takes NavigationContainer's props too.
 * @param {{ screens: ScreenEntry[] }} props
 */
export function ScreenStack({ screens, children, ...container }) {
  const { colors, isNight } = useTheme();
  const screenOptions = {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'default',
    // Since iOS 26 a back swipe can start anywhere by default, which would capture drags on maps and photos.
    fullScreenGestureEnabled: false,
  };
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isNight, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [colors, isNight],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} {...container}>
      <PortalProvider>
        <Stack.Navigator screenOptions={screenOptions} screenLayout={withCrashBoundary}>
          {screens.map(({ name, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Navigator>
        {children}
      </PortalProvider>
    </NavigationContainer>
  );
}
