import { Screen } from '../../components/Screen';
import { DeleteAccountScreen } from '../settings/DeleteAccountScreen';
import { TicketList } from '../tickets/TicketList';
import { TicketScreen } from '../tickets/TicketScreen';
import { ReportScreen } from './ReportScreen';
import { SuspendedScreen } from './SuspendedScreen';

const SuspendedTicketsScreen = () => (
  <Screen title="My Tickets">
    <TicketList />
  </Screen>
);

const SuspendedTicketScreen = (props) => <TicketScreen {...props} isCardOnly />;

export const safetyScreens = [{ name: 'Report', component: ReportScreen }];

/** The only screens of a suspended member. */
export const suspendedScreens = [
  { name: 'Suspended', component: SuspendedScreen },
  { name: 'SuspendedTickets', component: SuspendedTicketsScreen },
  { name: 'Ticket', component: SuspendedTicketScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
