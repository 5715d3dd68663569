import { HiddenBusinessesScreen } from './HiddenBusinessesScreen';
import { PromotionEditorScreen } from './PromotionEditorScreen';

export const promotionsScreens = [
  { name: 'PromotionEditor', component: PromotionEditorScreen },
  { name: 'HiddenBusinesses', component: HiddenBusinessesScreen },
];
