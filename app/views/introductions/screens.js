import { ConnectQrScreen } from './ConnectQrScreen';

export const introductionsScreens = [{ name: 'ConnectQr', component: ConnectQrScreen, path: 'connect/:code' }];
