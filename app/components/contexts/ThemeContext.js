import { StatusBar } from 'expo-status-bar';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { day, night } from '../../constants/theme';
import { useServices } from './ServicesContext';

const STORAGE_KEY = 'appearance';

const ThemeContext = createContext(day);

export function ThemeProvider({ children }) {
  const { storage } = useServices();
  const systemIsDark = useColorScheme() === 'dark';
  const [appearance, setAppearance] = useState();

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then((saved) => setAppearance(saved ?? 'system'));
  }, [storage]);

  const theme = useMemo(() => {
    const isNight = appearance === 'system' ? systemIsDark : appearance === 'night';
    function chooseAppearance(choice) {
      setAppearance(choice);
      return storage.setItem(STORAGE_KEY, choice);
    }
    return { ...(isNight ? night : day), appearance, chooseAppearance };
  }, [appearance, systemIsDark, storage]);

  if (!appearance) return null;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isNight ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

/** The tokens of the day or night look, with `appearance` ('system', 'day' or 'night') and `chooseAppearance`. */
export const useTheme = () => use(ThemeContext);

/** Makes a hook that gives a StyleSheet for the current look. Each look's sheet is built once. */
export function themedStyles(build) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme.isNight)) sheets.set(theme.isNight, StyleSheet.create(build(theme)));
    return sheets.get(theme.isNight);
  };
}
