import { cameraPermission as devicePermission } from '@pinfolk/app/services/device/cameraPermission';

/** @type {import('@pinfolk/app/services/device/cameraPermission').CameraPermission} */
export const cameraPermission = {
  getStatus: devicePermission.getStatus,
  // A browser does not prompt again after a denial, though expo-camera reports that it can.
  requestAccess: async () => ((await devicePermission.requestAccess()) === 'granted' ? 'granted' : 'blocked'),
};
