import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { LocationProvider } from '../components/contexts/LocationContext';
import { Loaded } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { useLiveMeQuery } from '../hooks/useMe';
import { suspendedScreens } from '../views/safety/screens';
import { BackgroundWork } from './BackgroundWork';
import { memberScreens } from './memberScreens';
import { routeForLink } from './routeForLink';
import { ScreenStack } from './ScreenStack';

const NEWCOMER_STATE = { routes: [{ name: 'Tabs' }, { name: 'Profile', params: { welcome: true } }] };

function MemberStack({ isNew, incomingLink }) {
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const { url, clear } = incomingLink;

  useEffect(() => {
    if (!ready || !url) return;
    const route = routeForLink(url, memberScreens);
    if (route) navigation.navigate(route.name, route.params);
    clear();
  }, [ready, url, clear, navigation]);

  return (
    <LocationProvider>
      <ScreenStack
        ref={navigation}
        screens={memberScreens}
        initialState={isNew ? NEWCOMER_STATE : undefined}
        onReady={() => setReady(true)}
      >
        {ready && <BackgroundWork />}
      </ScreenStack>
    </LocationProvider>
  );
}

/** All that a signed-in member can reach, once their profile has loaded. */
export function MemberNavigator(props) {
  const me = useLiveMeQuery();

  if (me.error?.code === 'suspended') return <ScreenStack screens={suspendedScreens} />;
  if (me.data) return <MemberStack {...props} />;
  return (
    <Screen>
      <Loaded query={me} />
    </Screen>
  );
}
