import { DropPinScreen } from './DropPinScreen';
import { PlacePickerScreen } from './PlacePickerScreen';

export const placesScreens = [
  { name: 'PlacePicker', component: PlacePickerScreen },
  // On iOS, a drag across the map must not start the back gesture.
  { name: 'DropPin', component: DropPinScreen, options: { fullScreenGestureEnabled: false } },
];
