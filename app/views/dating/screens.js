import { MatchScreen } from './MatchScreen';
import { DatingEditorScreen } from './profile/DatingEditorScreen';
import { DatingSettingsScreen } from './profile/DatingSettingsScreen';
import { DatingSetupScreen } from './profile/DatingSetupScreen';

export const datingScreens = [
  { name: 'DatingSetup', component: DatingSetupScreen },
  { name: 'DatingSettings', component: DatingSettingsScreen },
  { name: 'DatingEditor', component: DatingEditorScreen },
  { name: 'Match', component: MatchScreen, options: { animation: 'fade' } },
];
