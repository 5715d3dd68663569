import { ConflictsScreen } from './ConflictsScreen';
import { DoorStaffScreen } from './DoorStaffScreen';
import { FindGuestScreen } from './FindGuestScreen';
import { InvitationScreen } from './InvitationScreen';
import { ScannerScreen } from './ScannerScreen';

export const doorScreens = [
  { name: 'Scanner', component: ScannerScreen },
  { name: 'FindGuest', component: FindGuestScreen },
  { name: 'Conflicts', component: ConflictsScreen },
  { name: 'DoorStaff', component: DoorStaffScreen },
  { name: 'DoorInvitation', component: InvitationScreen, path: 'door/:token' },
];
