import { StackActions, useNavigation } from '@react-navigation/native';
import { openTab } from '../utils/openTab';

/** Navigation for an `AlertTarget`. It needs the root navigation object, so it must be called outside any screen. */
export function useAlertTargets() {
  const navigation = useNavigation();

  function isCurrentRoute({ screen, params }) {
    const route = navigation.getCurrentRoute();
    return route.name === screen && Object.entries(params).every(([name, value]) => route.params?.[name] === value);
  }

  return {
    /** The Chats tab lists all activity as it arrives, so it counts as showing every target. */
    isTargetVisible: (target) => navigation.getCurrentRoute().name === 'Chats' || isCurrentRoute(target),

    openTarget(target) {
      if (target.screen === 'Chats') openTab(navigation, 'Chats', target.params);
      else if (!isCurrentRoute(target)) navigation.dispatch(StackActions.push(target.screen, target.params));
    },
  };
}
