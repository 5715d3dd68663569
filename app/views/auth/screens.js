import { CodeScreen } from './CodeScreen';
import { SignInScreen } from './SignInScreen';

export const authScreens = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'Code', component: CodeScreen },
];
