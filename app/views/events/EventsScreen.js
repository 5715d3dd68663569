import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { HostingList } from '../hosting/HostingList';
import { TicketList } from '../tickets/TicketList';
import { Discover } from './Discover';

const SECTIONS = [
  { value: 'discover', label: 'Discover' },
  { value: 'tickets', label: 'My Tickets' },
  { value: 'hosting', label: 'Hosting' },
];

/** The Events tab. Its `section` route param is the `value` of one of `SECTIONS`. */
export function EventsScreen({ navigation, route }) {
  const section = route.params?.section ?? 'discover';
  const showSection = (value) => navigation.setParams({ section: value });

  return (
    <Screen
      title="Events"
      actions={<IconButton icon="add" label="New event" onPress={() => navigation.navigate('EventEditor')} />}
      below={<Segmented label="Events" options={SECTIONS} value={section} onChange={showSection} />}
    >
      {section === 'discover' && <Discover />}
      {section === 'tickets' && <TicketList onDiscover={() => showSection('discover')} />}
      {section === 'hosting' && <HostingList />}
    </Screen>
  );
}
