import { createLocalPushChannel } from '@pinfolk/dev-app/localPushChannel';
import { apiUrl } from '../addresses';
import { alerts } from './alerts';
import { cameraPermission } from './cameraPermission';
import { DatePicker } from './DatePicker';
import { links } from './links';
import { location } from './location';
import { MapView } from './MapView';
import { network } from './network';
import { paymentApproval } from './paymentApproval';
import { QrCamera } from './QrCamera';
import { createRealtime } from './realtime';
import { share } from './share';
import { thisPhone } from '../simulatedPhone';

/** @type {import('@pinfolk/app/services/device').Services} */
export const services = {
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
