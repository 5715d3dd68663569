import { SECOND } from '@pinfolk/common/time';
import { useJoinUrl } from '../hooks/useEvents';
import { useNow } from '../hooks/useNow';
import { useEventTickets } from '../hooks/useTickets';
import { Button } from './Button';
import { useServices } from './contexts/ServicesContext';
import { Row } from './Row';
import { NEEDS_CONNECTION } from './Touchable';

/** The "Online" row of an event. It shows the join link to the organiser, and to a ticket holder from the start. */
export function JoinLinkRow({ event }) {
  const { links } = useServices();
  const hasTicket = useEventTickets(event.id).length > 0;
  const hasStarted = useNow(SECOND) >= new Date(event.startAt);
  const isOver = event.status === 'cancelled' || event.status === 'ended';
  const canJoin = !isOver && (Boolean(event.mine) || (hasTicket && hasStarted));
  const query = useJoinUrl(event.id, { enabled: canJoin });
  const row = { icon: 'videocam', title: 'Online' };

  if (isOver) return <Row {...row} />;
  if (!canJoin) {
    const subtitle = hasTicket ? 'Your link appears here when it starts' : 'Guests get the link when it starts';
    return <Row {...row} subtitle={subtitle} />;
  }
  if (query.data) {
    const joinButton = <Button small label="Join" onPress={() => links.open(query.data)} />;
    return <Row {...row} subtitle={query.data} lines={1} trailing={joinButton} />;
  }
  if (query.isError) {
    const retryButton = <Button small sends kind="soft" label="Try again" onPress={query.refetch} />;
    return <Row {...row} subtitle="The link did not load" trailing={retryButton} />;
  }
  return <Row {...row} subtitle={query.isPaused ? NEEDS_CONNECTION : 'Getting your link'} />;
}
