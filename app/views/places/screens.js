import { DropPinScreen } from './DropPinScreen';
import { PlacePickerScreen } from './PlacePickerScreen';

export const placesScreens = [
  { name: 'PlacePicker', component: PlacePickerScreen },
  { name: 'DropPin', component: DropPinScreen },
];
