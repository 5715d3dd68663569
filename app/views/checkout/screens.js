import { CheckoutScreen } from './CheckoutScreen';
import { PayPalKeysScreen } from './PayPalKeysScreen';

export const checkoutScreens = [
  { name: 'Checkout', component: CheckoutScreen },
  { name: 'PayPalKeys', component: PayPalKeysScreen },
];
