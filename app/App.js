import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './components/contexts/ServicesContext';
import { SessionProvider } from './components/contexts/SessionContext';
import { ThemeProvider } from './components/contexts/ThemeContext';
import { Toasts } from './components/Toasts';
import { AppNavigator } from './navigation/AppNavigator';

/** @param {{ services: import('./services/device').Services }} props */
export function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ThemeProvider>
            <SessionProvider>
              <AppNavigator />
            </SessionProvider>
            <Toasts />
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
