import { useIsFocused } from '@react-navigation/native';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Body, Screen } from '../../components/Screen';
import { useDatingProfile, useDatingProfileActions } from '../../hooks/useDatingProfile';
import { DatingWelcome } from './DatingWelcome';
import { Deck } from './deck/Deck';
import { SettingsButton } from './SettingsButton';

function PausedState() {
  const { saveProfile } = useDatingProfileActions();
  return (
    <Body>
      <EmptyState
        icon="pause"
        title="Dating is paused"
        message="Nobody is shown your card, and you see nobody's. Your chats carry on."
        action={{ sends: true, label: 'Resume dating', onPress: () => saveProfile({ paused: false }) }}
      />
    </Body>
  );
}

export function DatingScreen() {
  // Subscribing on focus refetches a stale profile, which a moderator or another phone may have changed.
  const query = useDatingProfile({ subscribed: useIsFocused() });
  const profile = query.data;

  if (profile && !profile.paused) return <Deck profile={profile} />;
  return (
    <Screen title="Dating" actions={profile && <SettingsButton />}>
      <Loaded query={query}>{() => (profile ? <PausedState /> : <DatingWelcome />)}</Loaded>
    </Screen>
  );
}
