import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useGuestListActions, useGuestStatus } from '../../hooks/useGuests';
import { closeScreen } from '../../utils/closeScreen';
import { formatCount } from '../../utils/format';
import { GuestList } from './GuestList';
import { JoinPrompt } from './JoinPrompt';

const UNAVAILABLE_STATES = {
  no_ticket: { icon: 'ticket', title: 'For guests only', message: 'Get a ticket to see who else is going.' },
  closed: { icon: 'time', title: 'This list has closed', message: 'A guest list is erased a week after its event.' },
};

export function GuestsScreen({ navigation, route }) {
  const { eventId } = route.params;
  const status = useGuestStatus(eventId);
  const { leaveGuestList } = useGuestListActions(eventId);
  const hasJoined = status.data?.membership === 'joined';

  function renderContent({ membership, guestCount }) {
    if (membership === 'joined') return <GuestList eventId={eventId} />;
    if (membership === 'can_join') return <JoinPrompt eventId={eventId} guestCount={guestCount} />;
    return (
      <EmptyState
        {...UNAVAILABLE_STATES[membership]}
        action={{ label: 'Go back', onPress: () => closeScreen(navigation) }}
      />
    );
  }

  return (
    <Screen
      title="Who's going"
      subtitle={hasJoined && status.data.guestCount > 0 && `You and ${formatCount(status.data.guestCount, 'other')}`}
      actions={hasJoined && <Button small sends kind="soft" label="Leave list" onPress={leaveGuestList} />}
    >
      <Loaded query={status}>{renderContent}</Loaded>
    </Screen>
  );
}
