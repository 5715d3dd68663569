import { AnnouncementsScreen } from './AnnouncementsScreen';
import { AttendeesScreen } from './AttendeesScreen';
import { DashboardScreen } from './DashboardScreen';

export const dashboardScreens = [
  { name: 'Dashboard', component: DashboardScreen },
  { name: 'Attendees', component: AttendeesScreen },
  { name: 'Announcements', component: AnnouncementsScreen },
];
