import { App } from '@pinfolk/app/App';
import { createDeviceServices } from '@pinfolk/app/services/device';
import { createLocalPushChannel } from '@pinfolk/dev-app/localPushChannel';
import { registerRootComponent } from 'expo';

const services = {
  ...createDeviceServices(process.env.EXPO_PUBLIC_API_URL),
  createPushChannel: createLocalPushChannel,
};

registerRootComponent(() => <App services={services} />);
