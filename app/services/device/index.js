import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSocketRealtime } from '../realtime';
import { alerts } from './alerts';
import { cache } from './cache';
import { cameraPermission } from './cameraPermission';
import { DatePicker } from './DatePicker';
import { links } from './links';
import { location } from './location';
import { MapView } from './MapView';
import { createNetwork } from './network';
import { paymentApproval } from './paymentApproval';
import { QrCamera } from './QrCamera';
import { share } from './share';
import { tokenStore } from './tokenStore';
import { uploadPart } from './uploadPart';

/** @typedef {Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'>} Storage */

/**
 * Everything outside the app that it touches. An entry point hands these to `App`.
 * @typedef {object} Services
 * @property {string} apiUrl
 * @property {Storage} storage
 * @property {import('./tokenStore').TokenStore} tokenStore
 * @property {typeof createSocketRealtime} createRealtime
 * @property {import('./network').Network} network
 * @property {import('./links').Links} links
 * @property {import('./location').Location} location
 * @property {import('./share').Share} share
 * @property {import('./alerts').Alerts} alerts
 * @property {import('./cache').Cache} cache
 * @property {import('./paymentApproval').PaymentApproval} paymentApproval
 * @property {typeof uploadPart} uploadPart
 * @property {typeof MapView} MapView
 * @property {typeof DatePicker} DatePicker
 * @property {typeof QrCamera} QrCamera
 * @property {import('./cameraPermission').CameraPermission} cameraPermission
 * @property {import('../pushChannel').CreatePushChannel} [createPushChannel]
 */

/** @returns {Services} */
export const createDeviceServices = (apiUrl) => ({
  apiUrl,
  storage: AsyncStorage,
  tokenStore,
  createRealtime: createSocketRealtime,
  network: createNetwork(apiUrl),
  links,
  location,
  share,
  alerts,
  cache,
  paymentApproval,
  uploadPart,
  MapView,
  DatePicker,
  QrCamera,
  cameraPermission,
});
