import { App } from '@pinfolk/app/App';
import { createLocalPushChannel } from '@pinfolk/dev-app/localPushChannel';
import { apiUrl } from './addresses';
import { alerts } from './services/alerts';
import { cameraPermission } from './services/cameraPermission';
import { DatePicker } from './services/DatePicker';
import { links } from './services/links';
import { location } from './services/location';
import { MapView } from './services/MapView';
import { network } from './services/network';
import { paymentApproval } from './services/paymentApproval';
import { QrCamera } from './services/QrCamera';
import { createRealtime } from './services/realtime';
import { share } from './services/share';
import { thisPhone } from './simulatedPhone';

/** @type {import('@pinfolk/app/services/device').Services} */
const services = {
  apiUrl,
  storage: thisPhone.storage,
  tokenStore: thisPhone.tokenStore,
  createRealtime,
  createPushChannel: createLocalPushChannel,
  network,
  links,
  location,
  share,
  alerts,
  // The browser's stand-ins write no files.
  cache: { clearAll: async () => {} },
  paymentApproval,
  uploadPart: async (uri) => (await fetch(uri)).blob(),
  MapView,
  DatePicker,
  QrCamera,
  cameraPermission,
};

/** The app, with stand-ins for what a browser lacks. */
export const PhoneApp = () => <App services={services} />;
