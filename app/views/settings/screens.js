import { BlockedUsersScreen } from './BlockedUsersScreen';
import { CreditsScreen } from './CreditsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { NotificationsScreen } from './NotificationsScreen';
import { PrivacyGuideScreen } from './PrivacyGuideScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Notifications', component: NotificationsScreen },
  { name: 'BlockedUsers', component: BlockedUsersScreen },
  { name: 'PrivacyGuide', component: PrivacyGuideScreen },
  { name: 'Credits', component: CreditsScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
