import { AddQuietPlaceScreen } from './AddQuietPlaceScreen';
import { QuietPlacesScreen } from './QuietPlacesScreen';

export const quietPlacesScreens = [
  { name: 'QuietPlaces', component: QuietPlacesScreen },
  { name: 'AddQuietPlace', component: AddQuietPlaceScreen },
];
