import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { withCrashBoundary } from '../components/CrashBoundary';
import { useChatBadge } from '../hooks/useChatBadge';
import { ChatsScreen } from '../views/chat/ChatsScreen';
import { DatingScreen } from '../views/dating/DatingScreen';
import { EventsScreen } from '../views/events/EventsScreen';
import { MapScreen } from '../views/map/MapScreen';
import { MeScreen } from '../views/me/MeScreen';
import { TabBar } from './TabBar';
import { useMatchMoments } from './useMatchMoments';

const Tab = createBottomTabNavigator();

const drawTabBar = (props) => <TabBar {...props} />;

export function Tabs() {
  const waiting = useChatBadge();
  useMatchMoments();

  return (
    <Tab.Navigator tabBar={drawTabBar} screenOptions={{ headerShown: false }} screenLayout={withCrashBoundary}>
      <Tab.Screen name="Map" component={MapScreen} options={{ icon: 'map' }} />
      <Tab.Screen name="Events" component={EventsScreen} options={{ icon: 'ticket' }} />
      <Tab.Screen name="Chats" component={ChatsScreen} options={{ icon: 'chatbubbles', tabBarBadge: waiting }} />
      <Tab.Screen name="Dating" component={DatingScreen} options={{ icon: 'heart' }} />
      <Tab.Screen name="Me" component={MeScreen} options={{ icon: 'person' }} />
    </Tab.Navigator>
  );
}
