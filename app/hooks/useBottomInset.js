import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR } from '../constants/layout';

/** How much of the screen's foot is covered: by the home bar and, inside a tab, by the floating tab bar. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const inTab = use(BottomTabBarHeightContext) !== undefined;
  return inTab ? Math.max(bottom, TAB_BAR.gap) + TAB_BAR.height : bottom;
}
