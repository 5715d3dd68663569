import { GuestsScreen } from './GuestsScreen';

export const guestsScreens = [{ name: 'Guests', component: GuestsScreen }];
