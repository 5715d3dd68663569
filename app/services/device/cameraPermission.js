import { Camera } from 'expo-camera';

/** @typedef {'granted' | 'requestable' | 'blocked'} CameraPermissionStatus Only the system settings can lift `blocked`. */

/**
 * @typedef {object} CameraPermission
 * @property {() => Promise<CameraPermissionStatus>} getStatus
 * @property {() => Promise<CameraPermissionStatus>} requestAccess Shows the system prompt.
 */

function toStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

/** @type {CameraPermission} */
export const cameraPermission = {
  getStatus: async () => toStatus(await Camera.getCameraPermissionsAsync()),
  requestAccess: async () => toStatus(await Camera.requestCameraPermissionsAsync()),
};
