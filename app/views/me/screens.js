import { ProfileScreen } from './ProfileScreen';

export const meScreens = [{ name: 'Profile', component: ProfileScreen }];
